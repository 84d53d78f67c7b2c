/** A figure shows one option in a `ColorDiagram`. */
export interface FigureProps {
  colors: readonly string[];
}
