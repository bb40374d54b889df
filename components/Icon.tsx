// One import per icon: Lucide's root import would add 2.6 MB.
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import Calculator from "lucide-react-native/icons/calculator";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import Coins from "lucide-react-native/icons/coins";
import Crosshair from "lucide-react-native/icons/crosshair";
import Dices from "lucide-react-native/icons/dices";
import Download from "lucide-react-native/icons/download";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import Link from "lucide-react-native/icons/link";
import Minus from "lucide-react-native/icons/minus";
import Pencil from "lucide-react-native/icons/pencil";
import Play from "lucide-react-native/icons/play";
import Plus from "lucide-react-native/icons/plus";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Scale from "lucide-react-native/icons/scale";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import Share from "lucide-react-native/icons/share";
import Shield from "lucide-react-native/icons/shield";
import SkipForward from "lucide-react-native/icons/skip-forward";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Sparkles from "lucide-react-native/icons/sparkles";
import Swords from "lucide-react-native/icons/swords";
import Trash from "lucide-react-native/icons/trash";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { Tone } from "./Text";
import { useTheme } from "./theme";

const ICONS = {
  ArrowDown,
  ArrowUp,
  ArrowUpDown,
  Calculator,
  Check,
  ChevronDown,
  ChevronLeft,
  ChevronRight,
  ChevronUp,
  Circle,
  CircleCheck,
  Clock,
  Coins,
  Crosshair,
  Dices,
  Download,
  Ellipsis,
  GripVertical,
  Link,
  Minus,
  Pencil,
  Play,
  Plus,
  RotateCcw,
  Scale,
  Search,
  Settings,
  Share,
  Shield,
  SkipForward,
  SlidersHorizontal,
  Sparkles,
  Swords,
  Trash,
  TriangleAlert,
  X,
};

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({ name, size = 20, tone = "text" }: IconProps): ReactNode {
  const Glyph = ICONS[name];
  const color = useTheme()[tone];
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} />
    </View>
  );
}
