import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ComponentType, ReactNode } from 'react';
import { DatePickerContext } from './components/DateField';
import { ReducedMotionContext, useSystemReducedMotion } from './components/useReducedMotion';
import type { DatePickerProps } from './domain/datePicker';
import { ServicesContext } from './hooks/useServices';
import type { Services } from './services/createServices';

export interface AppProps {
  services: Services;
  routes: ComponentProps<typeof ExpoRoot>['context'];
  DatePicker: ComponentType<DatePickerProps>;
}

export function App({ services, routes, DatePicker }: AppProps): ReactNode {
  const isMotionReduced = useSystemReducedMotion();
  return (
    <ServicesContext value={services}>
      <DatePickerContext value={DatePicker}>
        <ReducedMotionContext value={isMotionReduced}>
          <ExpoRoot context={routes} />
        </ReducedMotionContext>
      </DatePickerContext>
    </ServicesContext>
  );
}
