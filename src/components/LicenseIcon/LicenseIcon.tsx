import { sumBy } from 'es-toolkit/math';
import { memo, useState } from 'react';
import { Image, Text } from 'react-native';
import { tileGradients } from '../../styles/colors';
import { Gradient } from '../Gradient/Gradient';
import { Tile } from '../Tile/Tile';
import { useStyles } from './styles';

const gradients = Object.values(tileGradients);

function getGradient(name: string): string[] {
  const checksum = sumBy([...name], character => character.charCodeAt(0));
  return gradients[checksum % gradients.length] ?? tileGradients.slate;
}

interface LicenseIconProps {
  name: string;
  uri?: string | null;
  size?: number;
}

export const LicenseIcon = memo(function LicenseIcon({
  name,
  uri,
  size = 42,
}: LicenseIconProps) {
  const styles = useStyles();
  // Holds the URI and not a flag, because a list recycles this component.
  const [failedUri, setFailedUri] = useState<string>();

  if (uri && uri !== failedUri) {
    return (
      <Tile size={size}>
        <Image
          source={{ uri }}
          resizeMode="contain"
          onError={() => setFailedUri(uri)}
          style={styles.image}
        />
      </Tile>
    );
  }

  const [initial = ''] = name.trim();
  return (
    <Tile size={size}>
      <Gradient colors={getGradient(name)} direction="toLowerRight" />
      <Text
        allowFontScaling={false}
        style={[styles.initial, { fontSize: size * 0.46 }]}>
        {initial.toUpperCase()}
      </Text>
    </Tile>
  );
});
