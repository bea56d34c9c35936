import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useSelector } from '../hooks/useAppStore';
import CategoriesScreen from '../screens/categories/CategoriesScreen';
import DepartureCheckScreen from '../screens/departureCheck/DepartureCheckScreen';
import DepartureStepsScreen from '../screens/departureCheck/DepartureStepsScreen';
import DocumentEditorScreen from '../screens/documents/DocumentEditorScreen';
import ImportScreen from '../screens/import/ImportScreen';
import ItemEditorScreen from '../screens/itemEditor/ItemEditorScreen';
import ListDetailScreen from '../screens/listDetail/ListDetailScreen';
import TripDatesScreen from '../screens/listDetail/TripDatesScreen';
import ArchivedListsScreen from '../screens/lists/ArchivedListsScreen';
import AddTemplatesScreen from '../screens/newList/AddTemplatesScreen';
import NewListScreen from '../screens/newList/NewListScreen';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen';
import PackModeScreen from '../screens/packMode/PackModeScreen';
import ItemWeightsScreen from '../screens/payload/ItemWeightsScreen';
import LoadEditorScreen from '../screens/payload/LoadEditorScreen';
import PayloadScreen from '../screens/payload/PayloadScreen';
import PrivacyScreen from '../screens/privacy/PrivacyScreen';
import DataRecoveryScreen from '../screens/recovery/DataRecoveryScreen';
import NextServiceEditorScreen from '../screens/service/NextServiceEditorScreen';
import ServiceEntryEditorScreen from '../screens/service/ServiceEntryEditorScreen';
import VehicleEditorScreen from '../screens/settings/VehicleEditorScreen';
import TravelModeScreen from '../screens/travelMode/TravelModeScreen';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

// No screen uses `presentation: 'modal'`, because portals draw behind native modals on iOS.
const SLIDE_UP = { animation: 'slide_from_bottom', animationDuration: 280, gestureEnabled: false };

export default function RootStack() {
  const hasLoadFailed = useSelector((state) => state.loadStatus === 'failed');
  // Onboarding stays open, with the typed name, until the vehicle is saved.
  const hasVehicle = useSelector((state) => state.savedData.vehicle !== null);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasLoadFailed && <Stack.Screen name="DataRecovery" component={DataRecoveryScreen} />}
      {!hasLoadFailed && !hasVehicle && (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {hasVehicle && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="ArchivedLists" component={ArchivedListsScreen} />
          <Stack.Screen name="ListDetail" component={ListDetailScreen} />
          <Stack.Screen name="Categories" component={CategoriesScreen} />
          <Stack.Screen name="DepartureCheck" component={DepartureCheckScreen} />
          <Stack.Screen name="DepartureSteps" component={DepartureStepsScreen} />
          <Stack.Screen name="Payload" component={PayloadScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Group screenOptions={SLIDE_UP}>
            <Stack.Screen name="NewList" component={NewListScreen} />
            <Stack.Screen name="AddTemplates" component={AddTemplatesScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="TripDates" component={TripDatesScreen} />
            <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
            <Stack.Screen name="PackMode" component={PackModeScreen} />
            <Stack.Screen name="TravelMode" component={TravelModeScreen} />
            <Stack.Screen name="DocumentEditor" component={DocumentEditorScreen} />
            <Stack.Screen name="ServiceEntryEditor" component={ServiceEntryEditorScreen} />
            <Stack.Screen name="NextServiceEditor" component={NextServiceEditorScreen} />
            <Stack.Screen name="VehicleEditor" component={VehicleEditorScreen} />
            <Stack.Screen name="LoadEditor" component={LoadEditorScreen} />
            <Stack.Screen name="ItemWeights" component={ItemWeightsScreen} />
          </Stack.Group>
        </>
      )}
    </Stack.Navigator>
  );
}
