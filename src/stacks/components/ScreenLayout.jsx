import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { TouchDelay } from '../../components/TouchDelay';
import { TopBarContext } from '../../context/TopBarContext';
import { useChangeCount } from '../../hooks/useChangeCount';
import { RingingBar } from '../../screens/alarms/components/RingingBar';
import { selectRingingAlerts } from '../../store/alert/selectors';

function FocusedRingingBar() {
  const isFocused = useIsFocused();
  const [alarm] = useSelector(selectRingingAlerts);
  return isFocused && alarm ? <RingingBar alarm={alarm} className="mx-3 mt-2" /> : null;
}

const TOP_BAR = <FocusedRingingBar />;

/**
 * Wraps the tabs and the Editor. It gives each of their screens Stop for a ringing alarm, and
 * ignores the second tap of a double tap that closed the screen above.
 */
export function ScreenLayout({ children }) {
  const focusChangeCount = useChangeCount(useIsFocused());
  return (
    <TouchDelay testID="screen-layout" changeCount={focusChangeCount} className="flex-1">
      <TopBarContext value={TOP_BAR}>{children}</TopBarContext>
    </TouchDelay>
  );
}
