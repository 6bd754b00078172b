import { useState } from 'react';
import { Keyboard } from 'react-native';

/** Toggling also dismisses the keyboard, which would cover an inline picker. */
export function useExpansion() {
  const [isExpanded, setIsExpanded] = useState(false);
  function toggleExpansion() {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }
  return { isExpanded, toggleExpansion };
}
