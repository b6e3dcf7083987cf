import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';

const BUNDLES = ['app:///main.jsbundle', 'app:///index.android.bundle'];

// Sentry reads a line of a message such as "12 g/U" as a frame, so no text of a frame is kept.
// The source map gives the names back.
function positionsOf(frames: Sentry.StackFrame[] = []): Sentry.StackFrame[] {
  return frames
    .filter(({ colno, filename = '' }) => colno !== undefined && BUNDLES.includes(filename))
    .map(({ colno, filename, lineno }) => ({ colno, filename, lineno }));
}

/** Built afresh from what may be sent, so that a field the SDK adds later stays on the phone. */
function anonymous(event: Sentry.ErrorEvent): Sentry.ErrorEvent | null {
  const { debug_meta, environment, event_id, exception, level, release, timestamp } = event;
  if (!exception?.values) return null;
  const values = exception.values.map(({ stacktrace, type }) => ({
    type: type ?? 'Error',
    stacktrace: { frames: positionsOf(stacktrace?.frames) },
  }));
  return {
    type: undefined,
    debug_meta,
    environment,
    event_id,
    exception: { values },
    level,
    platform: 'javascript',
    release,
    timestamp,
  };
}

/** Reports uncaught errors, and returns the way to report one that an error boundary caught. */
export function startCrashReports(dsn: string | undefined): (error: unknown) => void {
  if (!dsn) return () => {};
  Sentry.init({
    dsn,
    release: `carbfolio@${Constants.expoConfig?.version}`,
    beforeSend: anonymous,
    // The native SDKs add an installation id, and their events never pass through `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    sendDefaultPii: false,
    defaultIntegrations: false,
    integrations: [
      Sentry.reactNativeErrorHandlersIntegration({ onunhandledrejection: false }),
      Sentry.createReactNativeRewriteFrames(),
    ],
  });
  return (error) => void Sentry.captureException(error);
}
