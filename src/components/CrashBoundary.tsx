import { Component, type ReactNode } from 'react';

import { messageOf } from '../utils/messageOf';
import { Button } from './Button';
import { Notice } from './Notice';
import { Page } from './Page';
import { Text } from './Text';

type State = { problem?: string };

/** Only the screens start over after a crash. The store and the outbox live outside React, and carry on. */
export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  state: State = {};

  static getDerivedStateFromError(error: unknown): State {
    return { problem: messageOf(error) };
  }

  render(): ReactNode {
    const { problem } = this.state;
    if (problem === undefined) return this.props.children;
    return (
      <Page
        title="Something went wrong"
        footer={<Button label="Back to the app" onPress={() => this.setState({ problem: undefined })} />}
      >
        <Text>Your saved logs are safe, and the outbox keeps sending.</Text>
        <Notice tone="danger" message={problem} />
      </Page>
    );
  }
}
