// react-native-maps ships no mock. These components expose their props and camera calls.
const { Component } = require('react');
const { View } = require('react-native');

const setCamera = jest.fn();
const animateCamera = jest.fn();

class MapElement extends Component {
  setNativeProps() {}

  render() {
    return <View testID={this.props.testID}>{this.props.children}</View>;
  }
}

class MapView extends MapElement {
  setCamera = setCamera;
  animateCamera = animateCamera;
}

module.exports = {
  __esModule: true,
  default: MapView,
  Marker: class Marker extends MapElement {},
  Polyline: class Polyline extends MapElement {},
  PROVIDER_GOOGLE: 'google',
  setCamera,
  animateCamera,
};
