import { Component } from 'react';
import { Platform } from 'react-native';

// React Native's Modal. iOS shows one at a time, and drops any that is asked for meanwhile.

const presented = new Set();

export default class Modal extends Component {
  componentDidMount() {
    if (Platform.OS === 'ios' && presented.size > 0) return;
    presented.add(this);
    this.forceUpdate(this.props.onShow);
  }

  componentWillUnmount() {
    presented.delete(this);
  }

  render = () => presented.has(this) && this.props.children;
}
