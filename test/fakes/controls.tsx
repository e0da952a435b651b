import { useState } from 'react';
import { Pressable, Text, TextInput, View } from 'react-native';

export function FakeMenu({ accessibilityLabel, options, children }) {
  const [isOpen, setIsOpen] = useState(false);

  const selectOption = (option) => {
    setIsOpen(false);
    option.onSelect();
  };

  return (
    <View>
      <Pressable role="button" aria-label={accessibilityLabel} onPress={() => setIsOpen(true)}>
        {children}
      </Pressable>
      {isOpen &&
        options.map((option) => (
          <Pressable
            key={option.label}
            role="menuitem"
            aria-selected={option.isSelected}
            onPress={() => selectOption(option)}
          >
            <Text>{option.label}</Text>
          </Pressable>
        ))}
    </View>
  );
}

/** Ignores the date limits, so that tests can reach a form's own validation. */
export function FakeDateTimePicker({ accessibilityLabel, value, onChange }) {
  return <TextInput aria-label={accessibilityLabel} value={value} onChangeText={onChange} />;
}
