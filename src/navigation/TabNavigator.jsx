import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import History from 'lucide-react-native/icons/history';
import Palette from 'lucide-react-native/icons/palette';
import Settings from 'lucide-react-native/icons/settings-2';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import useSharedLinks from './useSharedLinks';
import useStorageNotice from './useStorageNotice';
import Icon from '../components/Icon';
import HistoryScreen from '../screens/History/HistoryScreen';
import ProfilesScreen from '../screens/Profiles/ProfilesScreen';
import ResultsScreen from '../screens/Results/ResultsScreen';
import SettingsScreen from '../screens/Settings/SettingsScreen';
import {colors, sizes, spacing, textStyles} from '../theme/theme';

const Tab = createBottomTabNavigator();

const TABS = [
  {name: 'Shop', component: ResultsScreen, icon: ShoppingBag},
  {name: 'Profiles', component: ProfilesScreen, icon: Palette},
  {name: 'History', component: HistoryScreen, icon: History},
  {name: 'Settings', component: SettingsScreen, icon: Settings},
];

function createTabOptions(icon) {
  return {
    tabBarIcon: ({color}) => <Icon color={color} icon={icon} size={24} />,
  };
}

export default function TabNavigator() {
  const insets = useSafeAreaInsets();
  useSharedLinks();
  useStorageNotice();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.caption,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: textStyles.tabLabel,
        tabBarStyle: {
          borderTopWidth: 1,
          elevation: 0,
          height: sizes.tabBar + insets.bottom,
          paddingTop: spacing.xxs / 2,
        },
      }}>
      {TABS.map(({name, component, icon}) => (
        <Tab.Screen
          component={component}
          key={name}
          name={name}
          options={createTabOptions(icon)}
        />
      ))}
    </Tab.Navigator>
  );
}
