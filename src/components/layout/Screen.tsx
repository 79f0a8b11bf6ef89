import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { PullToRefresh } from '@/components/common/PullToRefresh';
import { spacing } from '@/theme/themes';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Pass false when the content brings its own list or canvas. */
  scroll?: boolean;
  /** Pass false for content that runs to the screen's edges. */
  padded?: boolean;
  /** Adds pull to refresh to a scrolling screen. */
  onRefresh?: () => Promise<unknown>;
  /** A bar for the main action, kept above the keyboard and the home indicator. */
  footer?: ReactNode;
}

/** The frame of a signed-in screen. The navigator keeps it clear of the status bar. */
export function Screen({
  children,
  scroll = true,
  padded = true,
  onRefresh,
  footer,
  ...headerProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const contentStyle = { gap: spacing.md, paddingHorizontal: padded ? spacing.lg : 0 };

  return (
    <Background>
      <ScreenHeader {...headerProps} />
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          contentContainerStyle={[
            contentStyle,
            { flexGrow: 1, paddingBottom: contentInset + spacing.lg },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[contentStyle, { flex: 1, paddingBottom: contentInset }]}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <FooterBar
            style={{ paddingBottom: bottomInset + spacing.md }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </FooterBar>
        </KeyboardStickyView>
      )}
    </Background>
  );
}

export const Background = styled.View(({ theme }) => ({
  flex: 1,
  backgroundColor: theme.colors.screenBackground,
}));

const FooterBar = styled.View(({ theme }) => ({
  gap: spacing.sm,
  paddingTop: spacing.md,
  paddingHorizontal: spacing.lg,
  borderTopWidth: 1,
  borderColor: theme.colors.divider,
  backgroundColor: theme.colors.cardBackground,
}));
