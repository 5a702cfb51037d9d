/** Where the car stands, from the map's top (0) to its bottom (1). */
export const CAR_AT = 0.74;

export const VERTEX_SHADER = `
attribute vec4 vertex;
uniform vec2 offset;
uniform vec4 camera; // sine and cosine of the heading, range in metres, aspect
varying float shade;
varying vec3 clip;

const float FOCUS = 1.8;
const float SIN_PITCH = 0.766;
const float COS_PITCH = 0.643;
const float NEAR = 10.0;
const float FAR = 3000.0;

void main() {
  vec2 ground = vertex.xy + offset;
  float right = ground.x * camera.y - ground.y * camera.x;
  float ahead = ground.x * camera.x + ground.y * camera.y;
  float depth = camera.z + ahead * SIN_PITCH - vertex.z * COS_PITCH;
  float up = ahead * COS_PITCH + vertex.z * SIN_PITCH;
  gl_Position = vec4(
    right * FOCUS / camera.w,
    up * FOCUS + depth * ${(1 - 2 * CAR_AT).toFixed(2)},
    (depth * (FAR + NEAR) - 2.0 * FAR * NEAR) / (FAR - NEAR),
    depth);
  shade = vertex.w;
  clip = gl_Position.xyw;
}`;

/** Fades to black, which is clear glass, towards every edge. */
export const FRAGMENT_SHADER = `
precision highp float;
uniform vec3 tint;
varying float shade;
varying vec3 clip;

void main() {
  vec2 screen = clip.xy / clip.z;
  float fade = (1.0 - smoothstep(0.45, 1.0, abs(screen.x)))
    * (1.0 - smoothstep(0.25, 0.72, screen.y))
    * smoothstep(-1.0, -0.6, screen.y);
  gl_FragColor = vec4(tint * shade * fade, 1.0);
}`;
