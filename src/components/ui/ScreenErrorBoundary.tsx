import { useNavigation } from "@react-navigation/native";
import { Component, type ReactNode } from "react";

import { Screen } from "./Screen";
import { StackHeader } from "./StackHeader";
import { StatusMessage } from "./StatusMessage";

type Props = { children: ReactNode };

function ErrorScreen({ onRetry }: { onRetry: () => void }) {
  const navigation = useNavigation();
  return (
    <Screen header={navigation.canGoBack() && <StackHeader />}>
      <StatusMessage
        icon="alert-circle-outline"
        tone="error"
        title="Something went wrong"
        message="This screen ran into a problem. Your progress is saved."
        action={{ label: "Retry", onPress: onRetry }}
      />
    </Screen>
  );
}

/** Confines a render error to its screen. Without a boundary, React unmounts the whole app. */
class ScreenErrorBoundary extends Component<Props, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

export function renderScreenLayout({ children }: Props) {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}
