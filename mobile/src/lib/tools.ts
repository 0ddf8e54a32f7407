import {
  calculatorModel,
  chargeModel,
  componentModel,
  drawingModel,
  finderModel,
  foundryModel,
  orderModel,
  quoteModel,
  type ToolModel,
} from '@billetwise/core';
import type { LucideIcon } from 'lucide-react-native';
import Blend from 'lucide-react-native/icons/blend';
import Bolt from 'lucide-react-native/icons/bolt';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Calculator from 'lucide-react-native/icons/calculator';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Flame from 'lucide-react-native/icons/flame';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import LibraryBig from 'lucide-react-native/icons/library-big';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Settings from 'lucide-react-native/icons/settings';
import type { ComponentType } from 'react';
import type { Tone } from './theme';

export const TOOL_GROUPS = [
  { title: 'Sections and parts', tone: 'brass' },
  { title: 'Production', tone: 'copper' },
  { title: 'Alloys', tone: 'action' },
  { title: 'My account', tone: 'quiet' },
] as const satisfies { title: string; tone: Tone }[];

const [SECTIONS, PRODUCTION, ALLOYS, ACCOUNT] = TOOL_GROUPS;

interface ToolEntry {
  title: string;
  icon: LucideIcon;
  screen: () => Promise<ComponentType>;
  group?: (typeof TOOL_GROUPS)[number];
  /** The line on its Home tile. Without one it has no tile. */
  hint?: string;
  inQuickBar?: boolean;
  /** It shows only while the account lists this feature. */
  flag?: string;
  /** Its calculation: inputs, results and summary. */
  model?: ToolModel;
}

function listOf<Id extends string>(entries: Record<Id, ToolEntry>): (ToolEntry & { id: Id })[] {
  return (Object.keys(entries) as Id[]).map((id) => ({ id, ...entries[id] }));
}

// Typing each entry apart keeps the ids inferable, though the screens that they load refer back to those ids.
const entry = (tool: ToolEntry): ToolEntry => tool;

/** Home, the drawer, the quick bar, Saved and Share all read this list. */
export const TOOLS = listOf({
  Home: entry({
    title: 'Home',
    icon: House,
    screen: () => import('@/screens/home').then((home) => home.default),
    inQuickBar: true,
  }),
  Calculator: entry({
    title: 'Calculator',
    icon: Calculator,
    screen: () => import('@/screens/after-home').then((all) => all.Calculator),
    group: SECTIONS,
    hint: 'kg/m and length per billet',
    inQuickBar: true,
    model: calculatorModel,
  }),
  ReadDrawing: entry({
    title: 'Read Drawing',
    icon: ScanLine,
    screen: () => import('@/screens/after-home').then((all) => all.ReadDrawing),
    group: SECTIONS,
    hint: 'A section from a photo',
    model: drawingModel,
  }),
  ComponentAnalyzer: entry({
    title: 'Component Analyzer',
    icon: Bolt,
    screen: () => import('@/screens/after-home').then((all) => all.ComponentAnalyzer),
    group: SECTIONS,
    hint: 'Bars to buy for a batch',
    model: componentModel,
  }),
  Foundry: entry({
    title: 'Foundry',
    icon: Flame,
    screen: () => import('@/screens/after-home').then((all) => all.Foundry),
    group: PRODUCTION,
    hint: 'Charge, losses and yield',
    model: foundryModel,
  }),
  OrderPlan: entry({
    title: 'Order Plan',
    icon: ClipboardList,
    screen: () => import('@/screens/after-home').then((all) => all.OrderPlan),
    group: PRODUCTION,
    hint: 'Metal, heats and billets',
    model: orderModel,
  }),
  AlloyLibrary: entry({
    title: 'Alloy Library',
    icon: LibraryBig,
    screen: () => import('@/screens/after-home').then((all) => all.AlloyLibrary),
    group: ALLOYS,
    hint: 'Limits and equivalents',
  }),
  GradeFinder: entry({
    title: 'Grade Finder',
    icon: FlaskConical,
    screen: () => import('@/screens/after-home').then((all) => all.GradeFinder),
    group: ALLOYS,
    hint: 'Pass or fail a reading',
    inQuickBar: true,
    model: finderModel,
  }),
  MyMaterials: entry({
    title: 'My Materials',
    icon: Layers,
    screen: () => import('@/screens/after-home').then((all) => all.MyMaterials),
    group: ACCOUNT,
  }),
  Saved: entry({
    title: 'Saved',
    icon: Bookmark,
    screen: () => import('@/screens/after-home').then((all) => all.Saved),
    group: ACCOUNT,
    hint: 'Your work, on any phone',
    inQuickBar: true,
  }),
  ChargeMix: entry({
    title: 'Charge Mix',
    icon: Blend,
    screen: () => import('@/screens/after-home').then((all) => all.ChargeMix),
    group: PRODUCTION,
    hint: 'The cheapest charge',
    flag: 'charge-mix',
    model: chargeModel,
  }),
  Quote: entry({
    title: 'Quote',
    icon: ReceiptText,
    screen: () => import('@/screens/after-home').then((all) => all.Quote),
    group: PRODUCTION,
    hint: 'A price for the customer',
    flag: 'quote',
    model: quoteModel,
  }),
  Settings: entry({
    title: 'Settings',
    icon: Settings,
    screen: () => import('@/screens/after-home').then((all) => all.Settings),
    group: ACCOUNT,
  }),
});

export type Tool = (typeof TOOLS)[number];
export type ToolId = Tool['id'];

/** The tool that makes saved calculations of this type. */
export function toolOfType(type: string): Tool | undefined {
  return TOOLS.find((tool) => tool.model?.type === type);
}
