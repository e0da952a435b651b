import { setStringAsync } from 'expo-clipboard';
import { Linking, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { SectionHeading } from '@/components/Heading';
import { Text } from '@/components/Text';
import { isWebAddress } from '@/domain/musts';
import { useActions } from '@/hooks/useAppStore';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme/tokens';

export function MustLink({ link }: { link: string }) {
  const { t } = useTranslation();
  const { showToast } = useActions();

  const copyLink = async () => {
    const isCopied = await setStringAsync(link).catch(() => false);
    if (isCopied) showToast({ message: t('musts.detail.linkCopied'), tone: 'info' });
    else showToast({ message: t('musts.detail.copyFailed'), tone: 'error' });
  };

  const openLink = async () => {
    try {
      await Linking.openURL(link);
    } catch {
      showToast({ message: t('musts.detail.openFailed'), tone: 'error' });
    }
  };

  return (
    <>
      <SectionHeading title={t('musts.link')} />
      <Text selectable color="textSecondary">
        {link}
      </Text>
      <View style={styles.buttons}>
        <Button
          label={t('musts.detail.copyLink')}
          icon="content-copy"
          variant="secondary"
          isCompact
          onPress={() => void copyLink()}
        />
        {isWebAddress(link) && (
          <Button
            label={t('musts.detail.openLink')}
            accessibilityLabel={t('musts.detail.openLinkLabel')}
            icon="open-in-new"
            variant="secondary"
            isCompact
            onPress={() => void openLink()}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.lg },
});
