const SHAPE_TYPES = ["Path", "Rect", "Circle", "Ellipse", "Line", "Text"].map(
  (name) => `RNSVG${name}`,
);
const STRUCTURE_TYPES = [
  "Group",
  "Defs",
  "ClipPath",
  "LinearGradient",
  "RadialGradient",
  "TSpan",
].map((name) => `RNSVG${name}`);

function listDescendants(element, skippedType = undefined) {
  return element.children
    .filter((child) => typeof child !== "string" && child.type !== skippedType)
    .flatMap((child) => [child, ...listDescendants(child, skippedType)]);
}

function listSvgRoots(container) {
  return listDescendants(container).filter(({ type }) => type.startsWith("RNSVGSvgView"));
}

function hasInvalidNumber(value) {
  if (typeof value === "number") return !Number.isFinite(value);
  if (typeof value === "string") return /NaN|Infinity|undefined/.test(value);
  return Array.isArray(value) && value.some(hasInvalidNumber);
}

function findRootViolations(root) {
  const elements = listDescendants(root);
  const definedIds = elements.map(({ props }) => props.name);
  return elements.flatMap(({ type, props, children }) => {
    const { children: _children, ...attributes } = props;
    const references = [props.fill?.brushRef, props.stroke?.brushRef, props.clipPath].filter(
      Boolean,
    );
    return [
      ![...SHAPE_TYPES, ...STRUCTURE_TYPES].includes(type) && `${type} is not an allowed element`,
      type === "RNSVGClipPath" && children.length !== 1 && "ClipPath must have exactly one child",
      Object.values(attributes).some(hasInvalidNumber) && `${type} has a non-finite attribute`,
      ...references.map(
        (id) => !definedIds.includes(id) && `${type} references undefined id ${id}`,
      ),
    ].filter(Boolean);
  });
}

/** Returns what would render differently, or crash, on a phone. Pass `screen.container`. */
export function findSvgViolations(container) {
  return listSvgRoots(container).flatMap(findRootViolations);
}

/** Counts the shapes that are painted, which excludes those inside `Defs`. */
export function countDrawnElements(container) {
  return listDescendants(container, "RNSVGDefs").filter(({ type }) => SHAPE_TYPES.includes(type))
    .length;
}
