import type { ComponentProps, ReactNode } from 'react';
import { ScrollScreen } from '../../components/ScrollScreen/ScrollScreen';
import { TaskProgress } from '../../components/TaskProgress/TaskProgress';

interface ProgressViewProps extends ComponentProps<typeof TaskProgress> {
  header: ReactNode;
  children?: ReactNode;
}

export function ProgressView({
  header,
  children,
  ...progressProps
}: ProgressViewProps) {
  return (
    <ScrollScreen header={header}>
      {children}
      <TaskProgress {...progressProps} />
    </ScrollScreen>
  );
}
