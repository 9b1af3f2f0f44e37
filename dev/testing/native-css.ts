import { uniq } from 'es-toolkit';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import postcss from 'postcss';
import tailwind from 'tailwindcss';
import ts from 'typescript';

const REPOSITORY_ROOT = path.join(__dirname, '../..');
const SOURCE_DIRECTORIES = ['app', 'bootstrap', 'components', 'features', 'theme'];
const SOURCE_FILE_NAME = /(?<!\.test)\.tsx$/;
/** Matches className, contentClassName, heightClass and ROW_CLASSES. */
const CLASS_LIST_NAME = /class(name|es)?$/i;

function isClassListDeclaration(node: ts.Node): boolean {
    const hasName = ts.isJsxAttribute(node) || ts.isPropertyAssignment(node) || ts.isVariableDeclaration(node);
    return hasName && CLASS_LIST_NAME.test(node.name.getText());
}

function isComparison(node: ts.Node): boolean {
    return ts.isBinaryExpression(node) && ['===', '!=='].includes(node.operatorToken.getText());
}

function findClassNames(node: ts.Node): string[] {
    if (!ts.isStringLiteral(node) && !ts.isTemplateLiteralToken(node)) return node.getChildren().flatMap(findClassNames);
    const isClassList = ts.findAncestor(node, isClassListDeclaration) && !isComparison(node.parent);
    return isClassList ? node.text.split(' ').filter(Boolean) : [];
}

function readClassNames(filePath: string): string[] {
    return findClassNames(ts.createSourceFile(filePath, readFileSync(filePath, 'utf8'), ts.ScriptTarget.Latest, true));
}

/** Returns the classes that components use. Tailwind's own scanner also reports words from comments and identifiers. */
export function listClassNames(): string[] {
    const filePaths = SOURCE_DIRECTORIES.map(name => path.join(REPOSITORY_ROOT, name)).flatMap(directory =>
        readdirSync(directory, { encoding: 'utf8', recursive: true }).map(relativePath => path.join(directory, relativePath)),
    );
    return uniq(filePaths.filter(filePath => SOURCE_FILE_NAME.test(filePath)).flatMap(readClassNames));
}

/** Returns the CSS that Tailwind generates for classNames in a phone bundle. */
export async function compileNativeCss(classNames: string[]): Promise<string> {
    // NativeWind's preset reads this variable, and generates CSS for browsers without it.
    process.env.NATIVEWIND_OS = 'android';
    const config = { ...jest.requireActual('~/tailwind.config'), content: [{ raw: classNames.join(' ') }] };
    return (await postcss(tailwind(config)).process('@tailwind utilities;', { from: undefined })).css;
}
