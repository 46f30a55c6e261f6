import 'react-native-svg';

// phosphor-react-native ships its single-icon imports as TypeScript source that sets className.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
