import { useRef } from 'react';
import { View } from 'react-native';
import ListRow from '../basics/ListRow';
import BottomSheet from './BottomSheet';

/**
 * The chosen action runs after the sheet has closed, so it can present a system
 * sheet. The component must therefore stay mounted while `isVisible` is false.
 */
const ActionSheet = ({ actions, onClose, children, ...sheetProps }) => {
  const chosenActionRef = useRef(null);

  const chooseAction = (action) => {
    chosenActionRef.current = action;
    onClose();
  };

  const runChosenAction = () => {
    const action = chosenActionRef.current;
    chosenActionRef.current = null;
    action?.onPress();
  };

  return (
    <BottomSheet onClose={onClose} onHidden={runChosenAction} {...sheetProps}>
      {children}
      <View>
        {actions.filter(Boolean).map((action) => (
          <ListRow
            key={action.label}
            label={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            isDestructive={action.isDestructive}
            disabled={action.disabled}
            hasChevron={false}
            onPress={() => chooseAction(action)}
          />
        ))}
      </View>
    </BottomSheet>
  );
};

export default ActionSheet;
