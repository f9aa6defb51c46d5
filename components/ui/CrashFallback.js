import EmptyState from './EmptyState';

export default function CrashFallback({ resetErrorBoundary }) {
  return (
    <EmptyState
      icon="alert-circle"
      title="Something went wrong"
      message="Your games and messages are safe."
      action={{ label: 'Restart Tablemoot', onPress: () => resetErrorBoundary() }}
    />
  );
}
