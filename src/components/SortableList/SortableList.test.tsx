import { fireEvent, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { renderComponent } from '../../../test/support/renderComponent';
import { ScrollScreen } from '../ScrollScreen/ScrollScreen';
import { SortableList } from './SortableList';

test('the move down action reorders a nested list without dragging', () => {
  const onReorder = jest.fn();
  renderComponent(
    <GestureHandlerRootView>
      <ScrollScreen hasSortableList>
        <SortableList
          isNested
          items={['Audio', 'Design']}
          getKey={name => name}
          getLabel={name => name}
          renderItem={(_name, dragHandle) => dragHandle}
          onReorder={onReorder}
        />
      </ScrollScreen>
    </GestureHandlerRootView>,
  );

  fireEvent(
    screen.getByRole('button', { name: 'Reorder Audio' }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'moveDown' } },
  );

  expect(onReorder).toHaveBeenCalledWith(['Design', 'Audio'], 0, 1);
});
