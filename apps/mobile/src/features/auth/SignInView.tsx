import { SIGN_IN_CODE_LENGTH } from '@all-one/protocol';
import Mail from 'lucide-react-native/icons/mail';
import Server from 'lucide-react-native/icons/server';
import { useState, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { FormScrollView } from '../../ui/FormScrollView';
import { FormTextField } from '../../ui/FormTextField';
import { InlineError } from '../../ui/InlineError';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { ServerButton } from './ServerButton';
import { SignInHeading } from './SignInHeading';
import type { SignInValues } from './use-sign-in-form';

export interface SignInViewProps {
  control: Control<SignInValues>;
  defaultServerUrl: string | null;
  isSubmitting: boolean;
  error?: string;
  onFocusEmail: () => void;
  onSubmit: () => void;
}

export function SignInView({
  control,
  defaultServerUrl,
  isSubmitting,
  error,
  onFocusEmail,
  onSubmit,
}: SignInViewProps): ReactElement {
  const [isChangingServer, setIsChangingServer] = useState(false);
  const hasServerField = isChangingServer || defaultServerUrl === null;
  const fieldProps = {
    control,
    hasInlineLabel: true,
    autoCapitalize: 'none',
    autoCorrect: false,
  } as const;
  return (
    <Screen>
      <FormScrollView contentStyle={styles.content}>
        <SignInHeading />
        <View style={styles.form}>
          {hasServerField && (
            <FormTextField
              {...fieldProps}
              name="serverUrl"
              label="Server address"
              icon={Server}
              inputMode="url"
              autoFocus={isChangingServer}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={onFocusEmail}
              invalidMessage="Enter an address like chat.example.org"
            />
          )}
          <FormTextField
            {...fieldProps}
            name="email"
            label="Email address"
            icon={Mail}
            inputMode="email"
            autoComplete="email"
            enterKeyHint="go"
            onSubmitEditing={onSubmit}
            invalidMessage="Enter an address like name@example.org"
          />
          <Button label="Continue" isLoading={isSubmitting} onPress={onSubmit} />
          <View style={styles.note}>
            {error ? (
              <InlineError message={error} />
            ) : (
              <Text variant="footnote" color="secondaryText" align="center">
                We'll email you a {SIGN_IN_CODE_LENGTH}-digit code. No password needed.
              </Text>
            )}
          </View>
        </View>
        {!hasServerField && (
          <ServerButton serverUrl={defaultServerUrl} onPress={() => setIsChangingServer(true)} />
        )}
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 24, paddingBottom: 0 },
  form: { flexGrow: 1, gap: 12 },
  note: { alignItems: 'center', paddingTop: 2 },
});
