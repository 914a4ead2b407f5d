import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, type Tone } from '../theme/colors';
import { CONTROL_RADIUS } from '../theme/layout';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  accent: Info,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  title?: string;
  message: string;
  /** Warnings and errors are announced to screen readers. */
  tone?: Tone;
  icon?: LucideIcon;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** An inline message beside the content that it concerns. */
export function Notice({
  title,
  message,
  tone = 'accent',
  icon: Icon = TONE_ICONS[tone],
  action,
}: NoticeProps): ReactNode {
  const colors = useColors();
  useAnnouncement(tone === 'accent' ? undefined : (title ?? message));
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Surface`] }]}>
      <View>
        <Icon color={colors[tone]} size={24} />
      </View>
      <View style={styles.body}>
        <View>
          {title !== undefined && <Text variant="bodyBold">{title}</Text>}
          <Text>{message}</Text>
        </View>
        {action && <Button size="small" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 12, borderRadius: CONTROL_RADIUS, padding: 14 },
  body: { flex: 1, gap: 10 },
  action: { alignSelf: 'flex-start' },
});
