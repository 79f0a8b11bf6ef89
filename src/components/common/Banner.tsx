import styled from 'styled-components/native';

import { useLiveRegionAnnouncement } from '@/hooks/useLiveRegionAnnouncement';
import { spacing, type ColorName } from '@/theme/themes';

import { CompactTextView } from './CompactTextView';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  error: { background: 'offlineBanner', icon: 'cloud-off' },
  warning: { background: 'warningBanner', icon: 'schedule' },
} as const;

interface BannerProps {
  message: string;
  tone: keyof typeof TONES;
  icon?: IconName;
}

/** A full-width strip for a condition that lasts. */
export function Banner({ message, tone, icon = TONES[tone].icon }: BannerProps) {
  useLiveRegionAnnouncement(message);
  return (
    <Strip accessible role="alert" aria-live="polite" $background={TONES[tone].background}>
      <Icon name={icon} size={16} color="bannerForeground" />
      <Text variant="caption" weight="semibold" color="bannerForeground">
        {message}
      </Text>
    </Strip>
  );
}

const Strip = styled(CompactTextView)<{ $background: ColorName }>(({ theme, $background }) => ({
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: spacing.sm,
  paddingVertical: spacing.sm,
  paddingHorizontal: spacing.lg,
  backgroundColor: theme.colors[$background],
}));
