// Icons are imported singly, because the whole set adds 4.9 MB to the bundle.
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { BackspaceIcon } from 'phosphor-react-native/src/icons/Backspace';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { DotsThreeVerticalIcon } from 'phosphor-react-native/src/icons/DotsThreeVertical';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { HandshakeIcon } from 'phosphor-react-native/src/icons/Handshake';
import { HandWavingIcon } from 'phosphor-react-native/src/icons/HandWaving';
import { HourglassSimpleIcon } from 'phosphor-react-native/src/icons/HourglassSimple';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { MicrophoneSlashIcon } from 'phosphor-react-native/src/icons/MicrophoneSlash';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { PhoneCallIcon } from 'phosphor-react-native/src/icons/PhoneCall';
import { PhoneDisconnectIcon } from 'phosphor-react-native/src/icons/PhoneDisconnect';
import { PhoneIncomingIcon } from 'phosphor-react-native/src/icons/PhoneIncoming';
import { PhoneOutgoingIcon } from 'phosphor-react-native/src/icons/PhoneOutgoing';
import { PhoneXIcon } from 'phosphor-react-native/src/icons/PhoneX';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { XIcon } from 'phosphor-react-native/src/icons/X';

import { KeypadIcon } from './KeypadIcon';

export const icons = {
  add: PlusIcon,
  addContact: UserPlusIcon,
  agreement: HandshakeIcon,
  ai: SparkleIcon,
  back: CaretLeftIcon,
  backspace: BackspaceIcon,
  blocked: ProhibitIcon,
  calendar: CalendarBlankIcon,
  check: CheckIcon,
  clock: ClockIcon,
  close: XIcon,
  company: BuildingsIcon,
  contacts: UsersIcon,
  delete: TrashIcon,
  disclosed: SealCheckIcon,
  down: CaretDownIcon,
  edit: PencilSimpleIcon,
  email: EnvelopeSimpleIcon,
  forward: CaretRightIcon,
  hangUp: PhoneDisconnectIcon,
  hourglass: HourglassSimpleIcon,
  incomingCall: PhoneIncomingIcon,
  keypad: KeypadIcon,
  lock: LockSimpleIcon,
  microphoneOff: MicrophoneSlashIcon,
  missedCall: PhoneXIcon,
  more: DotsThreeVerticalIcon,
  notificationsOff: BellSlashIcon,
  offline: CloudSlashIcon,
  outgoingCall: PhoneOutgoingIcon,
  paste: ClipboardTextIcon,
  pause: PauseIcon,
  person: HandWavingIcon,
  phone: PhoneIcon,
  play: PlayIcon,
  question: QuestionIcon,
  ringingPhone: PhoneCallIcon,
  search: MagnifyingGlassIcon,
  share: ExportIcon,
  skipBack: ArrowCounterClockwiseIcon,
  skipForward: ArrowClockwiseIcon,
  speaker: SpeakerHighIcon,
  sync: ArrowsClockwiseIcon,
  today: SunHorizonIcon,
  translate: TranslateIcon,
  warning: WarningCircleIcon,
  workList: ListChecksIcon,
};

export type IconName = keyof typeof icons;
