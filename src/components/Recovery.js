import { Component } from 'react';
import Notice from './Notice.js';

/** Catches an error in drawing. The data lives above it, so trying again loses nothing. */
export default class Recovery extends Component {
  state = { broken: false };

  static getDerivedStateFromError() {
    return { broken: true };
  }

  render() {
    if (!this.state.broken) return this.props.children;
    return <Notice onRetry={() => this.setState({ broken: false })} />;
  }
}
