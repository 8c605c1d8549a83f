export default function Isolated({ auto, children }) {
  return <bdi dir={auto ? 'auto' : 'ltr'}>{children}</bdi>;
}
