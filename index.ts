import './src/startup/main';
import 'expo-router/entry';
