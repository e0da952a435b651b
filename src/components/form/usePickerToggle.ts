import { useState } from 'react';
import { Keyboard } from 'react-native';

/** The open state of an inline picker. Opening it dismisses the keyboard, which would cover it. */
export function usePickerToggle() {
  const [isOpen, setIsOpen] = useState(false);

  const togglePicker = () => {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  };

  return { isOpen, togglePicker, closePicker: () => setIsOpen(false) };
}
