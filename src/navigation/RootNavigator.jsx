import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {navigationTheme} from './navigationTheme';
import TabNavigator from './TabNavigator';
import OverlayHost from '../components/OverlayHost';
import AnalyzeScreen from '../screens/Analyze/AnalyzeScreen';
import BrowserScreen from '../screens/Browser/BrowserScreen';
import PreviewScreen from '../screens/Browser/PreviewScreen';
import PickColorScreen from '../screens/PickColor/PickColorScreen';

const Stack = createNativeStackNavigator();

// A swipe-down sheet would compete with the color wheel, the photo and the web view.
const MODAL_OPTIONS = {
  animation: 'slide_from_bottom',
  presentation: 'fullScreenModal',
};
// The screen draws and animates its own sheet.
const SHEET_OPTIONS = {animation: 'none', presentation: 'transparentModal'};

export default function RootNavigator() {
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenLayout={renderOverlayHost}
        screenOptions={{headerShown: false}}>
        <Stack.Screen component={TabNavigator} name="Tabs" />
        <Stack.Group screenOptions={MODAL_OPTIONS}>
          <Stack.Screen component={PickColorScreen} name="PickColor" />
          <Stack.Screen component={AnalyzeScreen} name="Analyze" />
          <Stack.Screen component={BrowserScreen} name="Browser" />
        </Stack.Group>
        <Stack.Screen
          component={PreviewScreen}
          name="Preview"
          options={SHEET_OPTIONS}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function renderOverlayHost({children}) {
  return <OverlayHost>{children}</OverlayHost>;
}
