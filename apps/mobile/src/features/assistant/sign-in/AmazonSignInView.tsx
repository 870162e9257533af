import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../ui/Button';
import { ErrorState } from '../../../ui/ErrorState';
import { Screen } from '../../../ui/Screen';
import { StackHeader } from '../../../ui/StackHeader';
import { Text } from '../../../ui/Text';
import { createThemedStyles, MAX_BAR_FONT_SCALE } from '../../../ui/theme';
import { CompletionState, type CompletionStateProps } from './CompletionState';
import { InBrowserState } from './InBrowserState';
import { SignInPageSkeleton } from './SignInPageSkeleton';

export type PageState = 'loading' | 'loaded' | 'failed' | 'inBrowser';

export interface AmazonSignInViewProps {
  pageState: PageState;
  /** Replaces the page once the user has consented. */
  completion: CompletionStateProps | null;
  /** Shown in place of an address bar, so that the user sees who asks for their password. */
  host: string;
  webView: ReactElement;
  onOpenBrowser: () => void;
  onRetry: () => void;
  onCancel: () => void;
}

export function AmazonSignInView(props: AmazonSignInViewProps): ReactElement {
  return (
    <Screen>
      <StackHeader title="Connect Amazon" hasSeparator onBack={props.onCancel}>
        <Text
          variant="footnote"
          color="secondaryText"
          align="center"
          numberOfLines={1}
          ellipsizeMode="head"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {props.host}
        </Text>
      </StackHeader>
      <SignInContent {...props} />
    </Screen>
  );
}

function SignInContent(props: AmazonSignInViewProps): ReactElement {
  const { pageState, completion, onOpenBrowser } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (completion) return <CompletionState {...completion} />;
  if (pageState === 'inBrowser') {
    return <InBrowserState onOpenBrowser={onOpenBrowser} onCancel={props.onCancel} />;
  }
  return (
    <>
      {pageState === 'failed' ? (
        <ErrorState
          title="Couldn't load Amazon's page"
          description="Check your connection and try again, or sign in with your browser."
          onRetry={props.onRetry}
        />
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.page}>
          {props.webView}
          {pageState === 'loading' && <SignInPageSkeleton />}
        </KeyboardAvoidingView>
      )}
      <View style={[styles.footer, { marginBottom: insets.bottom }]}>
        <Button
          label="Open in browser"
          variant="plain"
          icon={ExternalLink}
          isCompact
          onPress={onOpenBrowser}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1 },
  footer: {
    padding: 4,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
}));
