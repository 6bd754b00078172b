import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ColorDot } from '../../components/ColorDot/ColorDot';
import { FieldFrame } from '../../components/FieldFrame/FieldFrame';
import { Touchable } from '../../components/Touchable/Touchable';
import { CATEGORY_COLORS } from '../../domain/category';
import { useStyles } from './styles';

const colorNames = Object.keys(
  CATEGORY_COLORS,
) as (keyof typeof CATEGORY_COLORS)[];

interface ColorSwatchesProps {
  value: string;
  onChange: (colorHex: string) => void;
}

export function ColorSwatches({ value, onChange }: ColorSwatchesProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <FieldFrame label={t('categories.color')}>
      <View role="radiogroup" style={styles.swatches}>
        {colorNames.map(name => {
          const colorHex = CATEGORY_COLORS[name];
          return (
            <Touchable
              key={name}
              role="radio"
              label={t(`categories.colors.${name}`)}
              aria-checked={colorHex === value}
              onPress={() => onChange(colorHex)}
              style={styles.swatch}>
              <View
                style={[
                  styles.ring,
                  colorHex === value && styles.selectedRing,
                ]}>
                <ColorDot color={colorHex} size={32} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}
