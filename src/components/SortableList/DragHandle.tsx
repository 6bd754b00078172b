import { faGripLines } from '@fortawesome/free-solid-svg-icons/faGripLines';
import { useTranslation } from 'react-i18next';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

const DRAG_DELAY_MS = 80;

interface DragHandleProps {
  itemLabel: string;
  index: number;
  itemCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export function DragHandle({
  itemLabel,
  index,
  itemCount,
  onMove,
}: DragHandleProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  const moves = [
    { name: 'moveUp', label: t('common.moveUp'), toIndex: index - 1 },
    { name: 'moveDown', label: t('common.moveDown'), toIndex: index + 1 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < itemCount);

  return (
    <Touchable
      label={t('common.reorder', { name: itemLabel })}
      accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) => {
        const move = moves.find(({ name }) => name === nativeEvent.actionName);
        if (move) {
          onMove(index, move.toIndex);
        }
      }}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={startDrag}
      style={styles.handle}>
      <Icon icon={faGripLines} tone="secondary" />
    </Touchable>
  );
}
