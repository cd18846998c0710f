import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorCard } from '@/components/ui/ErrorCard';
import { themedStyles } from '@/hooks/useTheme';
import { reportCrash } from '@/services/crash/reportCrash';

function Crashed({ onRetry }: { onRetry: () => void }) {
  return (
    <View role="main" style={useStyles().page}>
      <ErrorCard title="Something went wrong" message="This page could not be shown." onRetry={onRetry} />
    </View>
  );
}

export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error: Error) {
    reportCrash(error);
  }

  render() {
    return this.state.crashed ? <Crashed onRetry={() => this.setState({ crashed: false })} /> : this.props.children;
  }
}

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colours.page },
}));
