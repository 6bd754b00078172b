import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { ScrollView } from 'react-native';
import { Button, type Action } from '../Button/Button';
import { EmptyState } from '../EmptyState/EmptyState';
import { useAnnouncement } from '../useAnnouncement';
import { useStyles } from './styles';

interface ErrorScreenProps {
  title: string;
  message: string;
  action?: Action;
}

export function ErrorScreen({ title, message, action }: ErrorScreenProps) {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <ScrollView
      contentInsetAdjustmentBehavior="automatic"
      style={styles.screen}
      contentContainerStyle={styles.content}>
      <EmptyState
        icon={faTriangleExclamation}
        tone="danger"
        title={title}
        message={message}
        actions={action && <Button {...action} />}
      />
    </ScrollView>
  );
}
