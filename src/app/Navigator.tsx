import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { BackupScreen } from '@/features/backup/BackupScreen';
import { CalendarExportScreen } from '@/features/calendar-export/CalendarExportScreen';
import { ClassEditorSheet } from '@/features/class-editor/ClassEditorSheet';
import { DaySheet } from '@/features/day/DaySheet';
import { RotationIndexSheet } from '@/features/day/RotationIndexSheet';
import { FileImportScreen } from '@/features/file-import/FileImportScreen';
import { HomeScreen } from '@/features/home/HomeScreen';
import { ImportPreviewScreen } from '@/features/import/ImportPreviewScreen';
import { ImportScreen } from '@/features/import/ImportScreen';
import { IncomingLinkHandler } from '@/features/import/IncomingLinkHandler';
import { LinkImportScreen } from '@/features/import/LinkImportScreen';
import { ScannerScreen } from '@/features/import/ScannerScreen';
import { DayTimesSheet } from '@/features/periods/DayTimesSheet';
import { PeriodsScreen } from '@/features/periods/PeriodsScreen';
import { QuickFillScreen } from '@/features/quick-fill/QuickFillScreen';
import { SchoolYearScreen } from '@/features/school-year/SchoolYearScreen';
import { PrivacyScreen } from '@/features/settings/PrivacyScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { QrCodeScreen } from '@/features/share/QrCodeScreen';
import { SendScreen } from '@/features/share/SendScreen';
import { ShareImageScreen } from '@/features/share/ShareImageScreen';
import { NextTermSheet } from '@/features/timetables/CreateTimetableSheet';
import { TimetablesSheet } from '@/features/timetables/TimetablesSheet';
import { VacationScreen } from '@/features/vacation/VacationScreen';
import { WallpaperScreen } from '@/features/wallpaper/WallpaperScreen';
import { WidgetHelpScreen } from '@/features/widgets/WidgetHelpScreen';
import { isSheetRoute, type RouteParams, type ScreenProps } from '@/navigation/routes';
import { OverlayHost } from '@/ui/screen/OverlayHost';
import { useColors } from '@/ui/theme/use-colors';

const Stack = createNativeStackNavigator<RouteParams>();

/** A sheet animates itself over the previous screen. */
const SHEET_OPTIONS: NativeStackNavigationOptions = { presentation: 'containedTransparentModal', animation: 'none' };

/** A link can arrive over a sheet route. iOS would then present a page sheet, whose insets and keyboard offset differ. */
function getLinkImportOptions({ navigation }: ScreenProps<'LinkImport'>): NativeStackNavigationOptions {
  const isAboveSheet = navigation.getState().routes.some(isSheetRoute);
  return isAboveSheet ? { presentation: 'fullScreenModal' } : {};
}

function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <OverlayHost>{children}</OverlayHost>;
}

/** Home is always mounted, so it also hosts the listener for incoming links. */
function HomeRoute(): ReactElement {
  return (
    <>
      <HomeScreen />
      <IncomingLinkHandler />
    </>
  );
}

export function Navigator(): ReactElement {
  const { background } = useColors();
  const animation = useReducedMotion() ? 'fade' : 'default';

  // Metro inlines each import at its use, so `getComponent` defers a screen's modules until it first opens.
  return (
    <NavigationContainer theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }} screenLayout={renderScreenLayout}>
        <Stack.Screen name="Home" component={HomeRoute} />
        <Stack.Screen name="Periods" getComponent={() => PeriodsScreen} />
        <Stack.Screen name="QuickFill" getComponent={() => QuickFillScreen} />
        {/* From iOS 26 a swipe anywhere goes back by default, which would compete with the sliders. */}
        <Stack.Screen
          name="Wallpaper"
          getComponent={() => WallpaperScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Send" getComponent={() => SendScreen} />
        <Stack.Screen name="QrCode" getComponent={() => QrCodeScreen} />
        <Stack.Screen name="ShareImage" getComponent={() => ShareImageScreen} />
        <Stack.Screen name="Import" getComponent={() => ImportScreen} />
        <Stack.Screen name="Scanner" getComponent={() => ScannerScreen} />
        <Stack.Screen name="LinkImport" getComponent={() => LinkImportScreen} options={getLinkImportOptions} />
        <Stack.Screen name="ImportPreview" getComponent={() => ImportPreviewScreen} />
        <Stack.Screen name="FileImport" getComponent={() => FileImportScreen} />
        <Stack.Screen name="Vacation" getComponent={() => VacationScreen} />
        <Stack.Screen name="SchoolYear" getComponent={() => SchoolYearScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
        <Stack.Screen name="WidgetHelp" getComponent={() => WidgetHelpScreen} />
        <Stack.Screen name="CalendarExport" getComponent={() => CalendarExportScreen} />
        <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
        <Stack.Group screenOptions={SHEET_OPTIONS}>
          <Stack.Screen name="ClassEditor" getComponent={() => ClassEditorSheet} />
          <Stack.Screen name="Day" getComponent={() => DaySheet} />
          <Stack.Screen name="RotationIndex" getComponent={() => RotationIndexSheet} />
          <Stack.Screen name="DayTimes" getComponent={() => DayTimesSheet} />
          <Stack.Screen name="Timetables" getComponent={() => TimetablesSheet} />
          <Stack.Screen name="NextTerm" getComponent={() => NextTermSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
