import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import CockpitScreen from '../screens/cockpit/CockpitScreen';
import DocumentsScreen from '../screens/documents/DocumentsScreen';
import ListsScreen from '../screens/lists/ListsScreen';
import ServiceScreen from '../screens/service/ServiceScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

export default function TabNavigator() {
  const { t } = useTranslation();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Cockpit"
        component={CockpitScreen}
        options={{ title: t('tabs.cockpit'), icon: 'speedometer' }}
      />
      <Tab.Screen
        name="Lists"
        component={ListsScreen}
        options={{ title: t('tabs.lists'), icon: 'list-circle' }}
      />
      <Tab.Screen
        name="Documents"
        component={DocumentsScreen}
        options={{ title: t('tabs.documents'), icon: 'document-text' }}
      />
      <Tab.Screen
        name="Service"
        component={ServiceScreen}
        options={{ title: t('tabs.service'), icon: 'construct' }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: t('tabs.settings'), icon: 'settings' }}
      />
    </Tab.Navigator>
  );
}
