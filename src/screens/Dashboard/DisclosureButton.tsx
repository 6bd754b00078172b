import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { AppText } from '../../components/AppText/AppText';
import { Icon } from '../../components/Icon/Icon';
import { Touchable } from '../../components/Touchable/Touchable';
import { useStyles } from './styles';

interface DisclosureButtonProps {
  label: string;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

export function DisclosureButton({
  label,
  isExpanded,
  onChange,
}: DisclosureButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      style={styles.disclosure}>
      <AppText variant="control" tone="info" style={styles.shrinking}>
        {label}
      </AppText>
      <Icon
        icon={isExpanded ? faChevronUp : faChevronDown}
        size={11}
        tone="info"
      />
    </Touchable>
  );
}
