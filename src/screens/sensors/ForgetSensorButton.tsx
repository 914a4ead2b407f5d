import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactNode } from 'react';
import { Dialog } from '../../components/Dialog';
import { NavigationButton } from '../../components/NavigationButton';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useScreenStore } from '../../hooks/useScreenStore';
import { useServices } from '../../hooks/useServices';

function ForgetSensorDialog({ name, onClose }: { name: string; onClose: () => void }): ReactNode {
  const { sensorConnection } = useServices();
  const { runAction, hasFailed } = useAction(() => {
    sensorConnection.forgetSensor();
    onClose();
  });
  return (
    <Dialog
      icon={Unlink}
      tone="danger"
      title={`Forget ${name}?`}
      message="Your rides stay as they are, and you can connect it again at any time."
      confirmLabel="Forget sensor"
      cancelLabel="Keep it"
      onConfirm={runAction}
      onCancel={onClose}
    >
      {hasFailed && <Notice tone="danger" message="We couldn’t forget it. Please try again." />}
    </Dialog>
  );
}

export function ForgetSensorButton(): ReactNode {
  const sensor = useScreenStore(useServices().sensorConnection.store, (state) => state.sensor);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!sensor) return null;
  return (
    <>
      <NavigationButton label="Forget sensor" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ForgetSensorDialog name={sensor.name} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
