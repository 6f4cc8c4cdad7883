import type { Features } from '@/domain/help/features';

import { lessons, thinned } from './lessons';

export interface Example<Label> {
  label: Label;
  features: Features;
}

export interface Guess<Label> {
  label: Label;
  chance: number;
}

type Vector = [row: Float64Array, value: number][];

const PASSES = 12;
const LEARNING_RATE = 3;
const SHRINKAGE = 0.0005;

/** Multinomial logistic regression, fitted by stochastic gradient descent. The same examples give the same weights. */
export class Classifier<Label> {
  private readonly labels: Label[];
  private readonly weights = new Map<string, Float64Array>();

  constructor(examples: readonly Example<Label>[]) {
    this.labels = [...new Set(examples.map(({ label }) => label))];
    for (const name of new Set(examples.flatMap(({ features }) => [...features.keys()])))
      this.weights.set(name, new Float64Array(this.labels.length));

    const vectors = examples.map(({ label, features }) => ({ label, vector: this.vectorOf(features) }));
    for (const { example, pass, rate } of lessons(vectors, PASSES))
      this.learn(thinned(example.vector, pass), this.labels.indexOf(example.label), LEARNING_RATE * rate);
  }

  /** Every label, the likeliest first. */
  rank(features: Features): Guess<Label>[] {
    const chances = this.chancesOf(this.vectorOf(features));
    return this.labels.map((label, at) => ({ label, chance: chances[at] })).sort((a, b) => b.chance - a.chance);
  }

  private learn(vector: Vector, right: number, rate: number): void {
    const errors = this.chancesOf(vector);
    errors[right] -= 1;
    for (const [row, value] of vector)
      for (let at = 0; at < row.length; at++) row[at] -= rate * (errors[at] * value + SHRINKAGE * row[at]);
  }

  /** Of unit length, so that a long message is no surer than a short one. Unknown words dilute what is known. */
  private vectorOf(features: Features): Vector {
    const vector: Vector = [];
    let squares = 0;
    for (const [name, value] of features) {
      const row = this.weights.get(name);
      if (row) vector.push([row, value]);
      if (row || /^[a-z]+$/.test(name)) squares += value * value;
    }
    return vector.map(([row, value]) => [row, value / Math.sqrt(squares)]);
  }

  private chancesOf(vector: Vector): Float64Array {
    const scores = new Float64Array(this.labels.length);
    for (const [row, value] of vector) for (let at = 0; at < row.length; at++) scores[at] += row[at] * value;
    let total = 0;
    for (let at = 0; at < scores.length; at++) total += scores[at] = Math.exp(scores[at]);
    for (let at = 0; at < scores.length; at++) scores[at] /= total;
    return scores;
  }
}
