import { faClone } from '@fortawesome/free-regular-svg-icons/faClone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { IconButton } from '../../components/IconButton/IconButton';
import { Pill } from '../../components/Pill/Pill';
import { FileChip } from '../../containers/FileChip/FileChip';
import type { LicenseKey } from '../../domain/license';
import { useCopyText } from '../../hooks/useCopyText';
import { useStyles } from './styles';

const COLLAPSED_LINE_COUNT = 4;
const COLLAPSED_LENGTH = 240;

interface KeyRowProps {
  licenseKey: LicenseKey;
  position: number;
}

export function KeyRow({ licenseKey, position }: KeyRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const copyText = useCopyText();
  const [isExpanded, setIsExpanded] = useState(false);
  const { keyValue, file } = licenseKey;
  const label = licenseKey.label ?? t('fields.numberedKey', { position });
  const isLong =
    keyValue.length > COLLAPSED_LENGTH ||
    keyValue.split('\n').length > COLLAPSED_LINE_COUNT;

  return (
    <View style={styles.keyRow}>
      <View style={styles.keyLine}>
        <View style={styles.valueText}>
          <AppText variant="caption" tone="secondary">
            {label}
          </AppText>
          <AppText
            variant="mono"
            selectable
            numberOfLines={
              isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined
            }>
            {keyValue}
          </AppText>
        </View>
        <IconButton
          icon={faClone}
          label={t('detail.copyValue', { label })}
          variant="chip"
          size="small"
          onPress={() => copyText(keyValue, t('detail.keyCopied'))}
        />
      </View>
      {(file || isLong) && (
        <View style={styles.keyExtras}>
          {isLong && (
            <Pill
              label={t(isExpanded ? 'detail.collapseKey' : 'detail.expandKey')}
              size="small"
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
          {file && <FileChip file={file} />}
        </View>
      )}
    </View>
  );
}
