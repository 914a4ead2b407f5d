import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { Card } from './Card';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface IconCardProps extends PropsWithChildren {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
}

export function IconCard({ icon, tone, title, children }: IconCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconBadge icon={icon} tone={tone} size={40} />
        <Text variant="heading" role="heading">
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
