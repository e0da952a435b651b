import { memo } from 'react';
import { Keyboard } from 'react-native';
import { shallow } from 'zustand/shallow';

import { Emphasis } from '@/components/Emphasis';
import { ListRow } from '@/components/list/ListRow';
import type { SearchResult } from '@/domain/search';
import { highlightExcerpt, highlightText, type TextSegment } from '@/domain/searchHighlight';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { DETAIL_SEPARATOR } from '@/i18n/joinDetails';

import { useEntryPresentation } from './useEntryPresentation';

function HighlightedText({ segments }: { segments: readonly TextSegment[] }) {
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Emphasis key={index} isUnderlined>
        {text}
      </Emphasis>
    ) : (
      text
    ),
  );
}

/** A save rebuilds the index, so results are compared by the values that their rows show. */
function getDisplayedValues({ entry, terms, match }: SearchResult): unknown[] {
  return [
    entry.record,
    entry.title.text,
    entry.names.text,
    match.note?.text,
    match.note?.date,
    ...terms,
  ];
}

function arePropsEqual(first: { result: SearchResult }, second: { result: SearchResult }): boolean {
  return shallow(getDisplayedValues(first.result), getDisplayedValues(second.result));
}

export const SearchResultRow = memo(function SearchResultRow({ result }: { result: SearchResult }) {
  const { entry, terms } = result;
  const { note, noteTerms = [] } = result.match;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const presentation = useEntryPresentation(entry);

  const names = entry.names.text ? (
    <>
      {presentation.namesPrefix}
      <HighlightedText segments={highlightExcerpt(entry.names.text, terms)} />
    </>
  ) : (
    presentation.namesFallback
  );
  const excerpt = note && (
    <>
      {note.date && t('search.prefixes.date', { date: formatDate(note.date) })}
      <HighlightedText segments={highlightExcerpt(note.text, noteTerms)} />
    </>
  );
  // An excerpt replaces the names, except in an IOU, whose title does not identify it.
  const firstDetail = excerpt && entry.section !== 'ious' ? undefined : names;
  const secondDetail = excerpt ?? presentation.status;

  const openResult = () => {
    Keyboard.dismiss();
    presentation.openRecord();
  };

  return (
    <ListRow
      variant="card"
      leading={presentation.leading}
      title={
        <HighlightedText segments={highlightText(presentation.title ?? entry.title.text, terms)} />
      }
      subtitle={
        (firstDetail ?? secondDetail) && (
          <>
            {firstDetail}
            {firstDetail && secondDetail && DETAIL_SEPARATOR}
            {secondDetail}
          </>
        )
      }
      hasChevron
      onPress={openResult}
    />
  );
}, arePropsEqual);
