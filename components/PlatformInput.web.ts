// The sheet's own input calls functions that react-native-web lacks.
export { TextInput as PlatformInput } from "react-native";
