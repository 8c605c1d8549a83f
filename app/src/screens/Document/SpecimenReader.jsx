/** A phone reads real documents; only the browser has a simulated reader. */
export default function SpecimenReader() {
  return null;
}
