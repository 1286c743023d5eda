/** A multivariate normal distribution. The functions here are the steps of a Kalman filter. */
export interface Gaussian {
  mean: number[];
  covariance: number[][];
}

/** A noisy measurement of the sum of the variables, each times its coefficient. */
export interface LinearMeasurement {
  coefficients: number[];
  value: number;
  noiseVariance: number;
}

export interface MeasurementUpdate {
  posterior: Gaussian;
  /** The measured value minus the expected one. */
  residual: number;
  residualVariance: number;
}

function computeDotProduct(first: number[], second: number[]): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) {
    if (first[index] !== 0) sum += first[index] * second[index];
  }
  return sum;
}

/** The distribution of `matrix` times the variables, plus independent noise on each. */
export function transformGaussian(
  { mean, covariance }: Gaussian,
  matrix: number[][],
  noiseVariances: number[],
): Gaussian {
  return {
    mean: matrix.map(row => computeDotProduct(row, mean)),
    covariance: matrix.map((row, rowIndex) => {
      // `covariance` is symmetric, so its rows serve as its columns.
      const halfProduct = covariance.map(column => computeDotProduct(row, column));
      const product = matrix.map(otherRow => computeDotProduct(otherRow, halfProduct));
      product[rowIndex] += noiseVariances[rowIndex];
      return product;
    }),
  };
}

export function applyMeasurement(
  { mean, covariance }: Gaussian,
  { coefficients, value, noiseVariance }: LinearMeasurement,
): MeasurementUpdate {
  const crossCovariance = covariance.map(row => computeDotProduct(coefficients, row));
  const residual = value - computeDotProduct(coefficients, mean);
  const residualVariance = computeDotProduct(coefficients, crossCovariance) + noiseVariance;
  const gain = crossCovariance.map(entry => entry / residualVariance);
  const posterior = {
    mean: mean.map((entry, index) => entry + gain[index] * residual),
    covariance: covariance.map((row, rowIndex) =>
      row.map((entry, columnIndex) => entry - gain[rowIndex] * crossCovariance[columnIndex]),
    ),
  };
  return { posterior, residual, residualVariance };
}

/** The single Gaussian with the mean and covariance of a mixture of two. */
export function mixGaussians(first: Gaussian, second: Gaussian, secondShare: number): Gaussian {
  const firstShare = 1 - secondShare;
  const difference = second.mean.map((entry, index) => entry - first.mean[index]);
  return {
    mean: first.mean.map((entry, index) => entry + secondShare * difference[index]),
    covariance: first.covariance.map((row, rowIndex) => {
      const secondRow = second.covariance[rowIndex];
      const spread = firstShare * secondShare * difference[rowIndex];
      return row.map(
        (entry, index) =>
          firstShare * entry + secondShare * secondRow[index] + spread * difference[index],
      );
    }),
  };
}

export function computeNormalDensity(deviation: number, variance: number): number {
  return Math.exp(-(deviation * deviation) / (2 * variance)) / Math.sqrt(2 * Math.PI * variance);
}
