import { Canvas, type Box, type Color, type Point } from './canvas';
import type { Pose } from './poses';

const COLORS = {
  wall: [220, 231, 210],
  floor: [196, 211, 182],
  wood: [196, 160, 110],
  darkWood: [160, 122, 76],
  shirt: [94, 138, 62],
  sleeve: [126, 168, 88],
  farSleeve: [70, 108, 46],
  trousers: [36, 66, 82],
  farTrousers: [92, 120, 134],
  shoe: [28, 42, 30],
  skin: [205, 150, 110],
  hair: [122, 126, 128],
  arrow: [190, 92, 16],
} satisfies Record<string, Color>;

const FLOOR = 90;

const FURNITURE: Record<Pose['furniture'], { wood?: Box[]; darkWood?: Box[] }> = {
  none: {},
  chair: {
    darkWood: [
      [42, 42, 45, FLOOR],
      [62, 71, 65, FLOOR],
      [42, 71, 66, 74],
    ],
  },
  chairFront: {
    wood: [[51, 44, 77, 56]],
    darkWood: [
      [49, 42, 52, FLOOR],
      [76, 42, 79, FLOOR],
      [49, 70, 79, 73],
    ],
  },
  counter: { wood: [[88, 54, 128, FLOOR]], darkWood: [[84, 51, 128, 54]] },
  counterBehind: { wood: [[18, 57, 110, FLOOR]], darkWood: [[15, 54, 113, 57]] },
  wall: { wood: [[90, 0, 128, FLOOR]], darkWood: [[88, 0, 90, FLOOR]] },
  rug: { darkWood: [[12, FLOOR - 1, 116, FLOOR + 2]] },
};

const moved = ([x, y]: Point, [dx, dy]: Point, times: number): Point => [x + dx * times, y + dy * times];

function direction([x1, y1]: Point, [x2, y2]: Point): Point {
  const length = Math.hypot(x2 - x1, y2 - y1);
  return [(x2 - x1) / length, (y2 - y1) / length];
}

/** Cuts each corner of a path, and keeps its ends. */
function rounded(path: readonly Point[]): Point[] {
  const cuts = path.slice(1).flatMap(([x2, y2], index) => {
    const [x1, y1] = path[index];
    return [0.25, 0.75].map((share) => moved([x1, y1], [x2 - x1, y2 - y1], share));
  });
  return [path[0], ...cuts, path[path.length - 1]];
}

function drawArrow(canvas: Canvas, path: readonly Point[]): void {
  const tip = path[path.length - 1];
  const [dx, dy] = direction(path[path.length - 2], tip);
  const base = moved(tip, [dx, dy], -3);
  canvas.line(rounded(rounded(path)), 1.8, COLORS.arrow);
  canvas.line([moved(base, [-dy, dx], 2.6), tip, moved(base, [-dy, dx], -2.6)], 1.8, COLORS.arrow);
}

function drawFigure(canvas: Canvas, { view, body: [head, shoulders, hips], arms, legs, facing }: Pose): void {
  const front = view === 'front';
  const up = direction(hips, shoulders);
  const beside = (point: Point, side: number, units: number): Point =>
    front ? moved(point, [-up[1], up[0]], side === 0 ? -units : units) : point;
  const isFar = (side: number): boolean => side === 0 && !front;

  const drawArm = (side: number): void => {
    const [elbow, hand] = arms[side];
    const sleeve = isFar(side) ? COLORS.farSleeve : COLORS.sleeve;
    canvas.line([beside(shoulders, side, 6.5), elbow, moved(hand, direction(hand, elbow), 3)], 4.8, sleeve);
    canvas.disc(hand, 2.4, COLORS.skin);
  };
  const drawLeg = (side: number): void => {
    const [knee, ankle, toe] = legs[side];
    const trousers = isFar(side) ? COLORS.farTrousers : COLORS.trousers;
    canvas.line([beside(hips, side, 3.4), knee], 7.6, trousers);
    canvas.line([knee, moved(ankle, direction(ankle, knee), 1.5)], 6.2, trousers);
    canvas.line([ankle, toe], 4, COLORS.shoe);
  };

  if (!front) drawArm(0);
  drawLeg(0);
  drawLeg(1);
  canvas.line([shoulders, head], 4.4, COLORS.skin);
  for (const side of [0, 1]) {
    const trunk = [moved(beside(shoulders, side, 3), up, -2), moved(beside(hips, side, 2), up, 2.5)];
    canvas.line(trunk, 10.5, COLORS.shirt);
  }
  const crown = moved(head, direction(shoulders, head), 1.1);
  canvas.disc(front ? crown : moved(crown, facing, -1), 6.2, COLORS.hair);
  canvas.disc(front ? moved(head, up, -0.6) : moved(head, facing, 0.8), 5.2, COLORS.skin);
  if (front) drawArm(0);
  else canvas.disc(moved(head, facing, 5.8), 1.2, COLORS.skin);
  drawArm(1);
}

export function drawPose(pose: Pose): Promise<Buffer> {
  const canvas = new Canvas(COLORS.wall);
  canvas.box([0, FLOOR, 128, 96], COLORS.floor);
  for (const shade of ['wood', 'darkWood'] as const) {
    for (const box of FURNITURE[pose.furniture][shade] ?? []) canvas.box(box, COLORS[shade]);
  }
  drawFigure(canvas, pose);
  for (const arrow of pose.arrows) drawArrow(canvas, arrow);
  return canvas.toPng();
}
