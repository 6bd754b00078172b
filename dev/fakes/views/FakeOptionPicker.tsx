import { useRef } from 'react';
import { Pressable, ScrollView, type LayoutChangeEvent } from 'react-native';
import { AppText } from '../../../src/components/AppText/AppText';
import type { OptionPickerProps } from '../../../src/services/NativeViews';
import { useStyles } from './styles';

export function FakeOptionPicker({
  options,
  value,
  accessibilityLabel,
  onChange,
}: OptionPickerProps) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);

  function centerOption({ nativeEvent: { layout } }: LayoutChangeEvent) {
    scrollRef.current?.scrollTo({
      y: layout.y - 2 * layout.height,
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={styles.optionList}>
      {options.map(option => {
        const isChecked = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            onLayout={isChecked ? centerOption : undefined}
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={[styles.option, isChecked && styles.checkedOption]}>
            <AppText
              variant={isChecked ? 'rowTitle' : 'input'}
              tone={isChecked ? 'primary' : 'secondary'}>
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}
