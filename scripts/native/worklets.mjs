// On a phone, a worklet that calls a non-worklet function crashes the app. Jest and
// the browser run worklets on the JavaScript thread, so neither detects such a call.
import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import path from 'node:path';

import babel from '@babel/core';

import {listTrackedFiles, readText, resolveFromRoot} from './repository.mjs';

const WORKLET_PACKAGES = ['react-native-reanimated', 'react-native-worklets'];

// The Babel plugin turns the callbacks of these functions into worklets.
const IMPLICIT_WORKLET_PATTERN =
  /^(useAnimated(Props|Reaction|Style)|useDerivedValue|with(Decay|Spring|Timing))$/;

/** Checks every call of a named function in a worklet. Method calls are not checked. */
export function checkWorklets(filePaths = listSourceFiles()) {
  const worklets = filePaths.flatMap(listWorklets);
  const violations = worklets.flatMap(findViolations);
  assert.ok(violations.length === 0, violations.join('\n'));
  return `${worklets.length} worklets`;
}

function listSourceFiles() {
  return listTrackedFiles('src', 'packages/core').filter(filePath =>
    /(?<!\.test)\.jsx?$/.test(filePath),
  );
}

function parseProgram(filePath) {
  const ast = babel.parseSync(readText(filePath), {
    configFile: false,
    parserOpts: {plugins: ['jsx']},
  });
  let program;
  babel.traverse(ast, {
    Program(programPath) {
      program = programPath;
    },
  });
  return program;
}

function listWorklets(filePath) {
  const worklets = [];
  parseProgram(filePath).traverse({
    Function(worklet) {
      if (isWorklet(worklet)) {
        worklets.push({filePath, worklet});
      }
    },
  });
  return worklets;
}

function isWorklet(functionPath) {
  if (!functionPath?.isFunction()) {
    return false;
  }
  const {node, parent} = functionPath;
  const isTopLevel = !functionPath.getFunctionParent();
  return (
    hasWorkletDirective(node.body) ||
    (isTopLevel &&
      hasWorkletDirective(functionPath.scope.getProgramParent().block)) ||
    IMPLICIT_WORKLET_PATTERN.test(parent.callee?.name)
  );
}

function hasWorkletDirective({directives = []}) {
  return directives.some(directive => directive.value.value === 'worklet');
}

function findViolations({filePath, worklet}) {
  const violations = [];
  worklet.traverse({
    CallExpression({node: {callee}, scope}) {
      const binding = callee.name && scope.getBinding(callee.name);
      const isCaptured = binding && !binding.path.isDescendant(worklet);
      const violation =
        isCaptured && describeViolation({binding, worklet, filePath});
      if (violation) {
        violations.push(
          `${filePath}:${callee.loc.start.line}: ${callee.name} ${violation}`,
        );
      }
    },
  });
  return violations;
}

function describeViolation({binding, worklet, filePath}) {
  if (binding.kind === 'module') {
    return isImportedWorklet(binding.path, filePath)
      ? null
      : 'is not a worklet';
  }
  if (!isWorklet(getFunction(binding))) {
    return 'is not a worklet';
  }
  // A worklet copies its closure when it is created, and worklets are not hoisted.
  const isDefinedLater =
    binding.path.node.start > worklet.node.start &&
    binding.path.getFunctionParent() === worklet.getFunctionParent();
  return isDefinedLater
    ? 'must be defined before the worklet that calls it'
    : null;
}

function isImportedWorklet(specifier, importerPath) {
  const source = specifier.parent.source.value;
  if (WORKLET_PACKAGES.includes(source)) {
    return true;
  }
  const modulePath = resolveImport(source, importerPath);
  const exportName = (specifier.node.imported ?? specifier.node.local).name;
  const binding =
    modulePath && parseProgram(modulePath).scope.getBinding(exportName);
  return Boolean(binding) && isWorklet(getFunction(binding));
}

function resolveImport(source, importerPath) {
  const basePath = source.startsWith('.')
    ? path.join(path.dirname(importerPath), source)
    : source.replace('@huelark/core', 'packages/core');
  return ['.js', '.jsx']
    .map(extension => basePath.replace(/\.js$/, '') + extension)
    .find(candidate => existsSync(resolveFromRoot(candidate)));
}

function getFunction(binding) {
  return binding.path.isVariableDeclarator()
    ? binding.path.get('init')
    : binding.path;
}
