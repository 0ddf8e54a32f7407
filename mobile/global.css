@tailwind base;
@tailwind components;
@tailwind utilities;

/* expo-checkbox fills an unticked box with white in a browser, which on a dark page reads as ticked. */
input[type='checkbox']:not(:checked) + div {
  background-color: transparent;
}
