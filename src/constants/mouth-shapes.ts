import type { ColorToken } from './theme';

export type MouthShapeId = 'rBunched' | 'rTipUp' | 's' | 'l';

/** Midsagittal section facing left, at about two units per millimeter. */
export const MOUTH_VIEW_BOX = { width: 320, height: 240 } as const;

export interface MouthLayer {
  path: string;
  fill?: ColorToken;
  stroke?: ColorToken;
}

export interface MouthLabel {
  text: string;
  /** The label's center. SVG cannot size a shape to its text, so `width` is explicit. */
  x: number;
  y: number;
  width: number;
  /** The end of the leader line. */
  target: { x: number; y: number };
}

export interface MouthShape {
  description: string;
  /** The vertical offset of `JAW_LAYERS` from the nearly closed position. */
  jawOffset: number;
  /** `JAW_LAYERS` cover the lower edge of this path. */
  tonguePath: string;
  airflow?: { path: string; arrowheadPath: string };
  labels: MouthLabel[];
}

/** The oral cavity and pharynx, drawn behind every other layer. */
export const CAVITY_PATH = 'M62 108Q72 122 66 142L88 180L200 200L230 250H280V66H100L76 84Z';

const UPPER_PROFILE =
  'M72 -6C64 16 42 35 32 48C25 58 31 68 42 69C50 70 58 71 60 77C61 84 57 92 53 98C49 105 54 115 64 115C72 115 76 112 77 105C78 99 79 92 83 88';

/** Fixed structures, back to front. */
export const SKULL_LAYERS: MouthLayer[] = [
  // Nose, upper lip and the back wall of the pharynx
  {
    path: `${UPPER_PROFILE}L110 66L260 70C268 90 267 130 267 160S266 220 268 250H330V-6Z`,
    fill: 'mouth-skin',
  },
  // Nasal cavity
  {
    path: 'M42 63C54 50 72 32 94 21C130 4 190 6 222 22C246 34 263 46 261 72L110 68C90 56 70 57 55 64Q46 68 42 63Z',
    fill: 'mouth-nasal',
  },
  // Upper lip
  {
    path: 'M53 98C49 105 54 115 64 115C72 115 76 112 77 107C68 108 62 100 53 98Z',
    fill: 'mouth-lip',
  },
  { path: UPPER_PROFILE, stroke: 'mouth-outline' },
  // Upper incisor
  {
    path: 'M83 90C80 100 78 112 80 121Q82 124 84 121C87 113 95 108 97 99L96 88Z',
    fill: 'mouth-teeth',
    stroke: 'mouth-outline',
  },
  // Gum, alveolar ridge, hard palate and the raised soft palate
  {
    path: 'M82 94Q91 92 96 101C102 102 110 102 114 96C119 87 126 76 146 73C165 70 185 72 200 75C218 78 232 84 239 95C242 101 243 109 248 110C254 110 255 102 255 94C255 84 262 80 261 70C258 58 236 55 205 57C170 57 135 55 108 59C92 62 83 76 82 95Z',
    fill: 'mouth-palate',
    stroke: 'mouth-outline',
  },
  // Bone of the hard palate
  {
    path: 'M91 85C93 73 99 66 110 64C135 60 170 62 196 63Q202 66 196 68C178 66 160 65 144 68C122 71 116 83 108 91C102 96 90 93 91 85Z',
    fill: 'mouth-bone',
  },
];

const LOWER_PROFILE =
  'M87 158C83 153 83 143 81 136C79 129 71 127 64 128C54 129 53 139 58 145C62 150 69 153 70 160C71 167 64 175 65 186C66 201 82 208 102 207C130 204 158 204 176 211C190 217 194 230 196 250';

/** Structures that move with the jaw, back to front. */
export const JAW_LAYERS: MouthLayer[] = [
  // Epiglottis
  {
    path: 'M226 208C236 202 242 194 245 185Q249 180 251 186C251 200 244 212 238 226Z',
    fill: 'mouth-palate',
    stroke: 'mouth-outline',
  },
  // Lower lip, chin and floor of the mouth
  {
    path: `${LOWER_PROFILE}H241C242 228 240 208 226 201C200 190 152 194 116 178L88 170Z`,
    fill: 'mouth-skin',
    stroke: 'mouth-outline',
  },
  // Lower lip
  {
    path: 'M80 134C77 129 71 127 64 128C54 129 53 139 58 145C66 144 71 135 80 134Z',
    fill: 'mouth-lip',
  },
  { path: LOWER_PROFILE, stroke: 'mouth-outline' },
  // Lower incisor
  {
    path: 'M86 127Q88 124 90 127C93 134 100 140 101 152H88C85 144 84 134 86 127Z',
    fill: 'mouth-teeth',
    stroke: 'mouth-outline',
  },
  // Gum
  {
    path: 'M86 148Q94 150 101 145C105 154 112 164 117 177C120 190 108 198 95 197C83 196 78 188 82 178C86 168 88 160 86 148Z',
    fill: 'mouth-palate',
    stroke: 'mouth-outline',
  },
  // Mandible
  {
    path: 'M92 157Q96 151 100 156C104 163 109 170 112 178C114 187 106 193 96 192C87 191 84 186 87 179C90 171 92 164 92 157Z',
    fill: 'mouth-bone',
  },
];

export const MOUTH_SHAPES: Record<MouthShapeId, MouthShape> = {
  rBunched: {
    description:
      'Side view of the mouth for a bunched R. The middle of the tongue rises close to the roof of the mouth, the tip stays low and the root pulls back.',
    jawOffset: 5,
    tonguePath:
      'M108 170C120 167 132 158 131 148C130 140 117 141 117 130C118 112 138 84 164 82C190 80 197 106 213 119C227 130 252 132 254 156C255 176 238 190 226 210L120 200Z',
    labels: [
      { text: 'Roof', x: 132, y: 30, width: 54, target: { x: 146, y: 72 } },
      { text: 'Tongue high', x: 242, y: 30, width: 112, target: { x: 172, y: 94 } },
      { text: 'Tip low', x: 170, y: 138, width: 68, target: { x: 124, y: 129 } },
      { text: 'Root back', x: 184, y: 172, width: 92, target: { x: 246, y: 157 } },
    ],
  },
  rTipUp: {
    description:
      'Side view of the mouth for a tip-up R. The tongue tip curls up behind the ridge without touching the roof of the mouth, and the root pulls back.',
    jawOffset: 7,
    tonguePath:
      'M108 172C122 168 133 158 131 144C129 132 122 124 124 110C126 98 135 87 144 88C153 89 148 98 152 107C157 118 176 118 196 118C226 118 252 132 254 157C255 177 238 192 226 212L120 202Z',
    labels: [
      { text: 'Ridge', x: 104, y: 30, width: 62, target: { x: 109, y: 97 } },
      { text: 'Tip up, no touch', x: 230, y: 30, width: 140, target: { x: 139, y: 97 } },
      { text: 'Root back', x: 184, y: 164, width: 92, target: { x: 246, y: 157 } },
    ],
  },
  s: {
    description:
      'Side view of the mouth for S. The tongue leaves a narrow gap at the ridge behind the top teeth. Air flows through the gap and out between nearly closed teeth.',
    jawOffset: 0,
    tonguePath:
      'M104 158C112 152 118 144 112 136C107 130 98 126 99 118C100 111 110 110 117 104C127 96 142 102 162 101C196 98 224 112 232 142C237 164 232 186 223 206L120 196Z',
    airflow: {
      path: 'M251 168C251 118 222 87 170 86C146 85 130 86 121 95C115 101 112 105 103 106C91 108 92 122 83 124C74 126 68 121 34 121',
      arrowheadPath: 'M18 121L35 112V130Z',
    },
    labels: [
      { text: 'Narrow gap', x: 160, y: 30, width: 108, target: { x: 117, y: 98 } },
      { text: 'Air', x: 26, y: 160, width: 42, target: { x: 44, y: 124 } },
      { text: 'Teeth nearly shut', x: 90, y: 225, width: 148, target: { x: 92, y: 140 } },
      { text: 'Tongue tip', x: 172, y: 150, width: 98, target: { x: 108, y: 119 } },
    ],
  },
  l: {
    description:
      'Side view of the mouth for L. The tongue tip touches the ridge just behind the top teeth, the middle of the tongue stays low and the lips are apart.',
    jawOffset: 11,
    tonguePath:
      'M108 174C120 168 128 158 122 144C117 132 100 122 98 109C97 102 104 100 111 98C119 96 123 104 131 111C144 122 164 119 184 115C214 110 236 128 239 154C241 176 232 198 223 217L120 206Z',
    labels: [
      { text: 'Top teeth', x: 112, y: 30, width: 90, target: { x: 87, y: 103 } },
      { text: 'Ridge', x: 198, y: 30, width: 62, target: { x: 111, y: 94 } },
      { text: 'Tip touches', x: 181, y: 156, width: 104, target: { x: 109, y: 109 } },
    ],
  },
};
