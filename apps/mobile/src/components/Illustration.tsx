import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useIsShort } from '../hooks/useIsShort';
import { useColors } from '../theme';

const ROUND_STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

function ChecklistDrawing(): ReactElement {
  const colors = useColors();
  return (
    <>
      {['translate(28 32)', 'translate(14 72)'].map((transform, index) => (
        <G key={transform} transform={transform}>
          <Rect width={112} height={34} rx={12} fill={colors.illustration} />
          <Circle cx={18} cy={17} r={9} fill={colors.accent} />
          <Path d="M14 17l3 3 5-6" stroke={colors.onAccent} strokeWidth={2} {...ROUND_STROKE} />
          <Rect
            x={35}
            y={14}
            width={62 - index * 12}
            height={6}
            rx={3}
            fill={colors.illustrationLine}
          />
        </G>
      ))}
    </>
  );
}

function ContactDrawing(): ReactElement {
  const colors = useColors();
  return (
    <>
      <Rect x={16} y={36} width={124} height={66} rx={16} fill={colors.illustration} />
      <Circle cx={46} cy={61} r={9} fill={colors.accent} />
      <Path d="M30 87a16 14 0 0 1 32 0z" fill={colors.accent} />
      <Rect x={74} y={57} width={52} height={7} rx={3.5} fill={colors.illustrationLine} />
      <Rect x={74} y={73} width={34} height={7} rx={3.5} fill={colors.illustrationLine} />
      <Circle cx={134} cy={38} r={14} fill={colors.accent} />
      <Path d="M128 38h12M134 32v12" stroke={colors.onAccent} strokeWidth={2.5} {...ROUND_STROKE} />
    </>
  );
}

function SpeechBubble(): ReactElement {
  const colors = useColors();
  return (
    <Path
      d="M36 34h88a18 18 0 0 1 18 18v26a18 18 0 0 1-18 18H62l-18 15V96h-8a18 18 0 0 1-18-18V52a18 18 0 0 1 18-18z"
      fill={colors.illustration}
    />
  );
}

function SpeechDrawing(): ReactElement {
  const colors = useColors();
  return (
    <>
      <SpeechBubble />
      <Path
        d="M40 61v8M50 55v20M60 48v34M70 57v16M80 52v26M90 60v10M100 50v30M110 57v16M120 62v6"
        stroke={colors.accent}
        strokeWidth={5}
        {...ROUND_STROKE}
      />
    </>
  );
}

function SilenceDrawing(): ReactElement {
  const colors = useColors();
  return (
    <>
      <SpeechBubble />
      {[58, 80, 102].map((centerX) => (
        <Circle key={centerX} cx={centerX} cy={65} r={6} fill={colors.accent} />
      ))}
    </>
  );
}

function ColleagueDrawing(): ReactElement {
  const colors = useColors();
  return (
    <>
      <SpeechBubble />
      <Path d="M48 47q3 15 18 18q-15 3-18 18q-3-15-18-18q15-3 18-18z" fill={colors.ai} />
      <Path d="M132 14q2 10 12 12q-10 2-12 12q-2-10-12-12q10-2 12-12z" fill={colors.ai} />
      <Rect x={76} y={54} width={50} height={7} rx={3.5} fill={colors.illustrationLine} />
      <Rect x={76} y={69} width={34} height={7} rx={3.5} fill={colors.illustrationLine} />
    </>
  );
}

function SearchDrawing(): ReactElement {
  const colors = useColors();
  return (
    <>
      <Circle
        cx={74}
        cy={63}
        r={30}
        fill={colors.illustration}
        stroke={colors.accent}
        strokeWidth={6}
      />
      <Path d="M97 86l20 20" stroke={colors.accent} strokeWidth={9} {...ROUND_STROKE} />
      <Path
        d="M61 57h26M61 70h16"
        stroke={colors.illustrationLine}
        strokeWidth={6}
        {...ROUND_STROKE}
      />
    </>
  );
}

function DisconnectedDrawing(): ReactElement {
  const colors = useColors();
  return (
    <>
      <Path
        d="M44 102a24 24 0 0 1-1-48a36 36 0 0 1 69-6a27 27 0 0 1 2 54z"
        fill={colors.illustration}
      />
      <Path
        d="M69 58l22 22M91 58l-22 22"
        stroke={colors.warning}
        strokeWidth={6}
        {...ROUND_STROKE}
      />
    </>
  );
}

function LockDrawing(): ReactElement {
  const colors = useColors();
  return (
    <>
      <Path
        d="M61 62V48a19 19 0 0 1 38 0v14"
        stroke={colors.accent}
        strokeWidth={7}
        {...ROUND_STROKE}
      />
      <Rect x={42} y={58} width={76} height={54} rx={16} fill={colors.illustration} />
      <Circle cx={80} cy={80} r={7} fill={colors.accent} />
      <Path d="M80 82v13" stroke={colors.accent} strokeWidth={6} {...ROUND_STROKE} />
    </>
  );
}

const ILLUSTRATIONS = {
  checklist: { Drawing: ChecklistDrawing, background: 'accentSoft' },
  contact: { Drawing: ContactDrawing, background: 'accentSoft' },
  speech: { Drawing: SpeechDrawing, background: 'accentSoft' },
  silence: { Drawing: SilenceDrawing, background: 'accentSoft' },
  colleague: { Drawing: ColleagueDrawing, background: 'aiSoft' },
  search: { Drawing: SearchDrawing, background: 'accentSoft' },
  disconnected: { Drawing: DisconnectedDrawing, background: 'warningSoft' },
  lock: { Drawing: LockDrawing, background: 'accentSoft' },
} as const;

export type IllustrationName = keyof typeof ILLUSTRATIONS;

export function Illustration({ name }: { name: IllustrationName }): ReactElement {
  const colors = useColors();
  const scale = useIsShort() ? 0.7 : 1;
  const { Drawing, background } = ILLUSTRATIONS[name];
  return (
    <View aria-hidden>
      <Svg width={160 * scale} height={140 * scale} viewBox="0 0 160 140">
        <Circle cx={80} cy={70} r={64} fill={colors[background]} />
        <Drawing />
      </Svg>
    </View>
  );
}
