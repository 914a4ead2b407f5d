import type { ButtonProps } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import type { DiscoveryStatus } from '../../hooks/useStrapDiscovery';
import { DISCOVERY_MESSAGES } from './discoveryMessages';

/** Returns the button that leads from `status` to a scan, or null when there is none. */
export function useDiscoveryButton(status: DiscoveryStatus | null): ButtonProps | null {
  const { strapDiscovery, systemSettings } = useServices();
  const action = status && DISCOVERY_MESSAGES[status].action;
  const { runAction } = useAction(() =>
    action?.settingsPage
      ? systemSettings.openPage(action.settingsPage)
      : strapDiscovery.requestAccess(),
  );
  return action && { label: action.label, onPress: runAction };
}
