import { Color, ShaderMaterial } from 'three';

const vertexShader = /* glsl */ `
  attribute float bore;
  varying vec3 onBar, barNormal, toEye;
  varying float boreWidth, endZ;

  void main() {
    vec4 seen = modelViewMatrix * vec4(position, 1.0);
    onBar = position;
    barNormal = normal;
    toEye = -seen.xyz;
    boreWidth = bore;
    endZ = abs(position.z);
    gl_Position = projectionMatrix * seen;
  }
`;

const fragmentShader = /* glsl */ `
  uniform vec3 metal;
  uniform mat3 normalMatrix;
  varying vec3 onBar, barNormal, toEye;
  varying float boreWidth, endZ;

  float lamp(vec3 ray, vec3 place, float focus) {
    return exp(focus * (dot(ray, normalize(place)) - 1.0));
  }

  float strip(float place, float middle, float halfWidth) {
    return 1.0 - smoothstep(0.45 * halfWidth, 1.5 * halfWidth, abs(place - middle));
  }

  // Polished metal shows only what is around it: a dark floor, a lit ceiling, soft lamps and two long strip lights.
  float room(vec3 ray) {
    return 0.05 + 0.55 * smoothstep(-0.1, 0.7, ray.y)
      + 7.0 * strip(ray.y, 0.86, 0.05) * smoothstep(-0.5, 0.0, ray.z)
      + 1.0 * strip(ray.y, -0.2, 0.09)
      + 3.0 * lamp(ray, vec3(0.6, 0.42, -0.68), 30.0)
      + 1.5 * lamp(ray, vec3(0.9, -0.1, 0.4), 16.0)
      + 0.7 * lamp(ray, vec3(0.5, -0.8, -0.1), 22.0)
      + 1.7 * lamp(ray, vec3(-0.95, 0.05, 0.2), 15.0)
      + 1.2 * lamp(ray, vec3(-0.15, 0.3, 0.9), 9.0);
  }

  // Fine parallel lines, which fade out before they get closer than the pixels.
  float lines(float across) {
    float wave = sin(across) * sin(across * 0.37 + 1.0) + 0.6 * sin(across * 0.113);
    return wave * (1.0 - smoothstep(1.2, 3.0, fwidth(across)));
  }

  void main() {
    float onEnd = abs(barNormal.z);
    float fromEnd = endZ - abs(onBar.z);
    // The saw leaves a bright rim, and arcs on the end. The die leaves lines along the bar.
    float rim = (1.0 - onEnd) * (1.0 - smoothstep(0.0, 0.03, fromEnd));
    float grain = mix(lines(dot(onBar.xy, vec2(150.0, 210.0))), lines(260.0 * distance(onBar.xy, vec2(2.2, -1.6))), onEnd);

    vec3 facing = normalize(normalMatrix * barNormal);
    vec3 eye = normalize(toEye);
    // The lamps are near, so their reflections slide along a flat face.
    vec3 ray = normalize(reflect(-eye, facing) + normalMatrix * (onBar * vec3(0.3, 0.3, 0.2 - 0.2 * onEnd)));
    // The sawn end is rougher, and blurs the room into one gradient.
    float light = mix(room(ray), 0.3 + 1.7 * smoothstep(-0.65, 0.3, ray.y - 0.25 * onBar.x), 0.85 * onEnd);
    light = light * (1.0 + 0.06 * grain) + 1.2 * rim;
    if (boreWidth > 0.0) light *= 0.08 + 0.8 * exp(-2.2 * fromEnd / boreWidth);

    // Its shadows are lit by light that has struck metal twice, so their colour is deeper.
    vec3 tint = metal * mix(metal / metal.r, vec3(1.0), 0.45 + 0.5 * smoothstep(0.0, 1.6, light));
    gl_FragColor = linearToOutputTexel(vec4(1.0 - exp(-1.4 * light * tint), 1.0));
  }
`;

/**
 * three.js lights its own metals from a prefiltered map, which needs float render targets that not every phone has.
 * This one works out its surroundings for each pixel, and so needs no texture.
 */
export function polishedMetal(colour: string): ShaderMaterial {
  return new ShaderMaterial({ vertexShader, fragmentShader, uniforms: { metal: { value: new Color(colour) } } });
}
