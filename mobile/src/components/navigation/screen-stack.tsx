import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from '@/components/patterns/error-boundary';
import { useTools } from '@/hooks/use-tools';
import { LenderContext, WorksheetContext } from '@/hooks/use-worksheet';
import { useScreenName, type Routes, type ScreenProps } from '@/lib/navigation';
import { toolOfType, TOOLS, type Tool } from '@/lib/tools';
import { useDrafts } from '@/providers/drafts';
import { lazyScreen } from './lazy-screen';

const Stack = createNativeStackNavigator<Routes>();

const TOOL_SCREENS = Object.fromEntries(TOOLS.map((tool) => [tool.id, lazyScreen(tool.screen)]));
const GradeDetail = lazyScreen(() => import('@/screens/after-home').then((all) => all.GradeDetail));
const GradeCompare = lazyScreen(() => import('@/screens/after-home').then((all) => all.GradeCompare));
const MaterialForm = lazyScreen(() => import('@/screens/after-home').then((all) => all.MaterialForm));

function ToolScreen({ tool: { id, model }, lender }: { tool: Tool; lender?: string }): ReactNode {
  const drafts = useDrafts();
  const Screen = TOOL_SCREENS[id];
  return (
    <ErrorBoundary onStartNew={model && !lender ? () => drafts.startNew(model) : undefined}>
      <LenderContext value={lender}>
        <WorksheetContext value={model && (lender ? drafts.loanOf(model.type) : drafts.of(model))}>
          <Screen />
        </WorksheetContext>
      </LenderContext>
    </ErrorBoundary>
  );
}

function LinkedScreen({ route: { params } }: ScreenProps<'Linked'>): ReactNode {
  const tool = toolOfType(params.type);
  return tool && <ToolScreen tool={tool} lender={params.lender} />;
}

/** Once Home shows, the other screens' code follows, so that a browser has it when the signal drops. */
async function fetchScreens(): Promise<void> {
  await TOOL_SCREENS.Home.fetch();
  // On a phone import() runs the code at once, which would hold up Home's first frame.
  await new Promise((resolve) => setTimeout(resolve));
  for (const screen of [...Object.values(TOOL_SCREENS), GradeDetail, GradeCompare, MaterialForm]) void screen.fetch();
}

export function ScreenStack(): ReactNode {
  const tools = useTools();
  useEffect(() => void fetchScreens(), []);
  return (
    <Stack.Navigator
      // From iOS 26 a sideways drag anywhere would go back, and such drags turn the bar and move corners.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      screenListeners={({ route }) => ({ focus: () => useScreenName.setState(route.name) })}
    >
      {tools.map((tool) => (
        <Stack.Screen
          key={tool.id}
          name={tool.id}
          options={{ title: tool.title, animation: 'fade', animationDuration: 120 }}
        >
          {() => <ToolScreen tool={tool} />}
        </Stack.Screen>
      ))}
      <Stack.Screen name="Linked" component={LinkedScreen} />
      <Stack.Screen name="GradeDetail" component={GradeDetail} />
      <Stack.Screen name="GradeCompare" component={GradeCompare} />
      <Stack.Screen name="MaterialForm" component={MaterialForm} />
    </Stack.Navigator>
  );
}
